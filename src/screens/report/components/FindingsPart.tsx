import { isOffered } from '../../../../domain/access';
import { QueueTag } from '../../../components/QueueTag';
import { AppText, Fact } from '../../../components/ui';
import { useUser } from '../../../hooks/contexts';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';
import { CasePart, type PartProps } from '../../caseDetail/components/CasePart';
import { entryAbout } from '../../caseDetail/pending';

export function FindingsPart({ record, pending }: PartProps) {
  const { t } = useText();
  const goTo = useGoTo();
  const canWrite = isOffered(record, 'saveFindings', useUser());
  const { findings, recommendations } = record;
  const isEmpty = !findings && !recommendations;
  return (
    <CasePart
      title={t('fields.findings')}
      tag={<QueueTag entry={entryAbout(pending, 'saveFindings')} />}
      action={
        canWrite && {
          label: t(isEmpty ? 'report.writeFindings' : 'report.updateFindings'),
          icon: 'pencil',
          onPress: () => goTo.screen('Findings', { caseId: record.id }),
        }
      }
      emptyText={isEmpty && t('report.noFindings')}
    >
      {findings ? <AppText selectable>{findings}</AppText> : null}
      {recommendations ? (
        <Fact label={t('fields.recommendations')} value={recommendations} />
      ) : null}
    </CasePart>
  );
}
