import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { hongKongDate } from '../../../../domain/dates';
import { isPending } from '../../../../domain/due';
import type { CaseSummary } from '../../../../domain/schemas/case';
import { formatDay, formatDayAndTime } from '../../../../locales/dateText';
import { AppText, Fact, Hairline, Icon, Pill, Row, TappableCard } from '../../../components/ui';
import { useIsAdmin } from '../../../hooks/contexts';
import { useText } from '../../../text';
import { colors, space } from '../../../theme';
import { CaseBadges } from './CaseBadges';

interface Props {
  row: CaseSummary;
  today: string;
  /** How many of its changes are still to be sent. */
  waiting: number;
  isOpen: boolean;
  /** Undefined unless cases are being selected. */
  isTicked?: boolean;
  onPress: (row: CaseSummary) => void;
}

export const CaseCard = memo(function CaseCard({
  row,
  today,
  waiting,
  isOpen,
  isTicked,
  onPress,
}: Props) {
  const { t } = useText();
  const isAdmin = useIsAdmin();
  const { nextVisitAt } = row;
  const hasVisitAhead =
    nextVisitAt !== null && isPending(row) && hongKongDate(nextVisitAt) >= today;

  return (
    <TappableCard
      role={isTicked === undefined ? 'button' : 'checkbox'}
      aria-checked={isTicked}
      onPress={() => onPress(row)}
      style={[styles.card, (isTicked ?? isOpen) && styles.chosen]}
    >
      <Row wrap spread>
        <Row>
          {isTicked === undefined ? null : <Icon name={isTicked ? 'squareCheck' : 'square'} />}
          <AppText variant="strong">{row.caseNo}</AppText>
        </Row>
        <Row wrap gap="xs">
          <CaseBadges record={row} today={today} />
          {waiting > 0 ? (
            <Pill
              tone="amber"
              icon="cloudUpload"
              label={t('queue.waitingCount', { total: waiting })}
            />
          ) : null}
        </Row>
      </Row>
      <AppText>{row.siteAddress}</AppText>
      {hasVisitAhead ? (
        <Row gap="xs">
          <Icon name="calendarClock" size={16} />
          <AppText variant="meta" color="brand">
            {t('cases.visitAt', { when: formatDayAndTime(t, nextVisitAt, today) })}
          </AppText>
        </Row>
      ) : null}
      <Hairline />
      <Row wrap top gap="md">
        <Fact wide label={t('cases.due')} value={formatDay(t, row.dueDate, today)} />
        <Fact label={t('cases.progress')} value={`${row.progress}%`} />
        {isAdmin ? (
          <Fact label={t('cases.assignee')} value={row.assigneeName ?? t('cases.nobody')} />
        ) : null}
      </Row>
    </TappableCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  chosen: { borderColor: colors.brand, backgroundColor: colors.unread },
});
