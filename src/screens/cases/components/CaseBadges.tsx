import { isOverdue } from '../../../../domain/due';
import type { CaseStatus, CaseSummary } from '../../../../domain/schemas/case';
import { Pill } from '../../../components/ui';
import { useText } from '../../../text';
import type { Tone } from '../../../theme';

export const STATUS_TONES: Record<CaseStatus, Tone> = {
  draft: 'grey',
  assigned: 'blue',
  in_progress: 'amber',
  submitted: 'purple',
  returned: 'red',
  closed: 'green',
};

export function CaseBadges({ record, today }: { record: CaseSummary; today: string }) {
  const { t } = useText();
  const isOpen = record.status !== 'closed';
  return (
    <>
      {isOverdue(record, today) ? (
        <Pill tone="solidRed" icon="clock" label={t('cases.overdue')} />
      ) : null}
      {record.urgent && isOpen ? (
        <Pill tone="solidOrange" icon="flame" label={t('cases.urgent')} />
      ) : null}
      {record.cancelReason ? <Pill tone="grey" icon="ban" label={t('cases.cancelled')} /> : null}
      {record.assigneeActive === false && isOpen ? (
        <Pill tone="red" icon="userX" label={t('cases.assigneeInactive')} />
      ) : null}
    </>
  );
}
