import type { Case, CaseSummary } from '../../../../domain/schemas/case';
import { firstPhoneNumber } from '../../../../domain/typedInput';
import { formatDate, formatDayAndTime } from '../../../../locales/dateText';
import {
  AppText,
  Column,
  Fact,
  GlassCard,
  IconButton,
  Pill,
  Row,
  Strip,
} from '../../../components/ui';
import { useDevice, useIsAdmin } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';
import { CaseBadges, STATUS_TONES } from '../../cases/components/CaseBadges';

function Contact({ label, name, phone }: { label: string; name: string; phone: string }) {
  const { t } = useText();
  const { system } = useDevice();
  const [dial] = useAction((number: string) => system.dial(number));
  const number = firstPhoneNumber(phone);
  return name || phone ? (
    <Row spread>
      <Fact label={label} value={[name, phone].filter(Boolean).join('\n')} />
      {number ? (
        <IconButton
          icon="phone"
          variant="tinted"
          label={t('caseDetail.call', { who: name || phone })}
          onPress={() => dial(number)}
        />
      ) : null}
    </Row>
  ) : null;
}

export function CaseHead({
  record,
  today,
}: {
  record: CaseSummary & Partial<Case>;
  today: string;
}) {
  const { t } = useText();
  const isAdmin = useIsAdmin();
  const { status, cancelReason, returnComment, nextVisitAt } = record;
  return (
    <>
      <Column gap="sm">
        <AppText role="heading" variant="title">
          {record.caseNo}
        </AppText>
        <Row wrap gap="xs">
          {cancelReason ? null : (
            <Pill tone={STATUS_TONES[status]} label={t(`cases.status.${status}`)} />
          )}
          <CaseBadges record={record} today={today} />
        </Row>
      </Column>
      {returnComment ? (
        <Strip icon="undo" title={t('caseDetail.returnedBy')} text={returnComment} />
      ) : null}
      {cancelReason ? (
        <Strip tone="grey" icon="ban" title={t('caseDetail.cancelReason')} text={cancelReason} />
      ) : null}
      <GlassCard>
        <AppText selectable variant="strong">
          {record.siteAddress}
        </AppText>
        {record.description ? <AppText selectable>{record.description}</AppText> : null}
        <Row wrap top gap="lg">
          <Fact label={t('fields.dueDate')} value={formatDate(t, record.dueDate)} />
          {nextVisitAt ? (
            <Fact label={t('fields.nextVisitAt')} value={formatDayAndTime(t, nextVisitAt, today)} />
          ) : null}
          {isAdmin ? (
            <Fact label={t('cases.assignee')} value={record.assigneeName ?? t('cases.nobody')} />
          ) : null}
          {record.reference ? (
            <Fact label={t('fields.reference')} value={record.reference} />
          ) : null}
        </Row>
        <Contact
          label={t('caseDetail.contact')}
          name={record.contactName}
          phone={record.contactPhone}
        />
        <Contact
          label={t('caseDetail.secondContact')}
          name={record.secondContactName ?? ''}
          phone={record.secondContactPhone ?? ''}
        />
        {record.accessNote ? (
          <Fact label={t('fields.accessNote')} value={record.accessNote} />
        ) : null}
      </GlassCard>
    </>
  );
}
