import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryEntry } from '../../../../domain/schemas/history';
import { formatDayAndTime } from '../../../../locales/dateText';
import { AppText, Column, FoldedList, Pill, Row } from '../../../components/ui';
import { useText } from '../../../text';
import { colors, radii, space } from '../../../theme';
import { historyDetailText } from '../historyText';
import { CasePart, type PartProps } from './CasePart';

const Line = memo(function Line({ line, today }: { line: HistoryEntry; today: string }) {
  const { t } = useText();
  const detail = historyDetailText(t, line);
  const actor = line.actorId ? line.actorName : t('history.operator');
  return (
    <Row gap="md" style={styles.line}>
      <View style={styles.rail}>
        <View style={styles.dot} />
        {line.action === 'created' ? null : <View style={styles.thread} />}
      </View>
      <Column grow>
        <Row wrap>
          <AppText variant="label">
            {t(`history.actions.${line.action}`, { name: line.detail.assigneeName })}
          </AppText>
          {line.detail.late ? <Pill tone="amber" label={t('history.late')} /> : null}
        </Row>
        {detail ? <AppText selectable>{detail}</AppText> : null}
        <AppText
          variant="meta"
          color="secondary"
        >{`${actor} · ${formatDayAndTime(t, line.at, today)}`}</AppText>
      </Column>
    </Row>
  );
});

export function HistoryPart({ record, today }: PartProps) {
  const { t } = useText();
  return (
    <CasePart title={t('history.title')}>
      <FoldedList rows={[...record.history].reverse()} first={5}>
        {line => <Line key={line.id} line={line} today={today} />}
      </FoldedList>
    </CasePart>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'stretch' },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs, marginBottom: -space.sm },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.brand },
  thread: { flex: 1, width: 2, backgroundColor: colors.edge },
});
