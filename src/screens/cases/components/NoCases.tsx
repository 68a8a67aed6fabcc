import { BlankState, Button } from '../../../components/ui';
import { useIsAdmin } from '../../../hooks/contexts';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';

export function NoCases({ onClearFilter }: { onClearFilter?: () => void }) {
  const { t } = useText();
  const goTo = useGoTo();
  const isAdmin = useIsAdmin();
  if (onClearFilter) {
    return (
      <BlankState icon="search" title={t('cases.noMatches')} body={t('cases.noMatchesBody')}>
        <Button variant="tinted" label={t('cases.clearFilters')} onPress={onClearFilter} />
      </BlankState>
    );
  }
  return isAdmin ? (
    <BlankState icon="clipboardList" title={t('cases.emptyAdmin')} body={t('cases.emptyAdminBody')}>
      <Button
        variant="tinted"
        icon="fileSpreadsheet"
        label={t('office.importCases')}
        onPress={() => goTo.screen('Import')}
      />
    </BlankState>
  ) : (
    <BlankState
      icon="clipboardList"
      title={t('cases.emptyTechnician')}
      body={t('cases.emptyTechnicianBody')}
    />
  );
}
