import { PageFooter, Strip } from '../../../components/ui';
import type { WorkingCase } from '../../../sync/replay';
import { useText } from '../../../text';

/** Says why a case offers no actions. */
export function StatusFooter({ record, pending }: WorkingCase) {
  const { t } = useText();
  const ahead = pending.findIndex(entry => entry.op === 'submit');
  const submitted =
    ahead < 0 ? (
      <Strip tone="purple" icon="circleCheck" text={t('submit.withOffice')} />
    ) : (
      <Strip
        tone="amber"
        icon="cloudUpload"
        title={ahead > 0 ? t('submit.waitingFor', { count: ahead }) : t('submit.waiting')}
        text={t('submit.waitingBody')}
      />
    );
  return (
    <PageFooter>
      {record.status === 'closed' ? (
        <Strip tone="grey" icon="lock" text={t('caseDetail.readOnly')} />
      ) : (
        submitted
      )}
    </PageFooter>
  );
}
