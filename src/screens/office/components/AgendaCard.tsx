import { hongKongTime } from '../../../../domain/dates';
import type { Overview } from '../../../../domain/schemas/office';
import { formatDay } from '../../../../locales/dateText';
import { AppText, Column, FoldedList, GlassCard, MenuRow, Pill, Row } from '../../../components/ui';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';

export function AgendaCard({ agenda, today }: Pick<Overview, 'agenda'> & { today: string }) {
  const { t } = useText();
  const goTo = useGoTo();
  return (
    <GlassCard title={t('office.comingWeek')}>
      {agenda.length === 0 ? <AppText color="secondary">{t('office.quietWeek')}</AppText> : null}
      {agenda.map(({ date, total, rows }) => (
        <Column key={date} gap="sm">
          <Row>
            <AppText variant="label" color="secondary">
              {formatDay(t, date, today)}
            </AppText>
            <Pill tone="grey" label={String(total)} />
          </Row>
          <FoldedList rows={rows} first={4}>
            {({ caseId, caseNo, siteAddress, assigneeName, visitAt }) => (
              <MenuRow
                key={`${caseId} ${visitAt}`}
                icon={visitAt ? 'mapPin' : 'calendarClock'}
                tone={visitAt ? 'blue' : 'amber'}
                label={
                  visitAt ? t('office.visitRow', { time: hongKongTime(visitAt) }) : t('cases.due')
                }
                detail={`${caseNo} · ${assigneeName ?? t('cases.nobody')}\n${siteAddress}`}
                onPress={() => goTo.screen('Case', { caseId })}
              />
            )}
          </FoldedList>
        </Column>
      ))}
    </GlassCard>
  );
}
