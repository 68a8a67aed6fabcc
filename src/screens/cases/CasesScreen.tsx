import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import type { CaseSummary } from '../../../domain/schemas/case';
import { BlankState, Page, useIsDesk } from '../../components/ui';
import { filterIn, useGoTo, type TabRoutes } from '../../navigation/routes';
import { useText } from '../../text';
import { CaseList } from './CaseList';

export function CasesScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Cases'>) {
  const { t } = useText();
  const goTo = useGoTo();
  const open = (row: CaseSummary) => goTo.screen('Case', { caseId: row.id });

  // At a desk the list has a pane of its own, and this screen is the space beside it.
  return useIsDesk() ? (
    <Page>
      <View style={styles.middle}>
        <BlankState
          icon="clipboardList"
          title={t('office.noCaseOpen')}
          body={t('office.noCaseOpenBody')}
        />
      </View>
    </Page>
  ) : (
    <CaseList filter={filterIn(route.params)} onFilterChange={navigation.setParams} onOpen={open} />
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center' } });
