import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatReading,
  isHighMoisture,
  isReading,
  MOISTURE_THRESHOLD,
} from '../../../../domain/readings';
import type { ReportItem } from '../../../../domain/schemas/item';
import { QueueTag } from '../../../components/QueueTag';
import { AppText, Column, Icon, IconTile, Pill, Row, Tappable } from '../../../components/ui';
import type { QueueEntry } from '../../../redux/queue/entry';
import { useText } from '../../../text';
import { colors, glass, radii, space } from '../../../theme';
import { KIND_ICONS, summariseItem } from '../itemText';
import type { Trend } from '../trends';
import { TrendLine } from './TrendLine';

function Movement({ previous, change, values }: Trend) {
  const { t } = useText();
  const numbers = { amount: Math.abs(change ?? 0), value: formatReading(previous) };
  const direction = (['down', 'same', 'up'] as const)[Math.sign(change ?? NaN) + 1] ?? 'was';
  return (
    <Row wrap>
      <TrendLine values={values} />
      <AppText variant="meta" color="secondary">
        {t(`items.trend.${direction}`, numbers)}
      </AppText>
    </Row>
  );
}

interface Props {
  item: ReportItem;
  trend?: Trend;
  photoCount: number;
  entry?: QueueEntry;
  onEdit?: (itemId: string) => void;
}

export const ItemRow = memo(function ItemRow({ item, trend, photoCount, entry, onEdit }: Props) {
  const { t } = useText();
  const isHigh = isHighMoisture(item);
  const content = (
    <>
      <IconTile icon={KIND_ICONS[item.kind]} tone={isHigh ? 'red' : 'blue'} />
      <Column grow>
        <AppText variant="meta" color="secondary">
          {item.readingLabel ?? t(`items.kinds.${item.kind}`)}
        </AppText>
        <Row wrap>
          <AppText variant="strong">
            {isReading(item) ? formatReading(item) : summariseItem(t, item)}
          </AppText>
          {isHigh ? (
            <Pill
              tone="red"
              icon="triangleAlert"
              label={t('items.high', { limit: MOISTURE_THRESHOLD })}
            />
          ) : null}
          {photoCount > 0 ? (
            <Pill tone="grey" icon="images" label={t('items.photoCount', { count: photoCount })} />
          ) : null}
          <QueueTag entry={entry} />
        </Row>
        {trend ? <Movement {...trend} /> : null}
        {item.note ? <AppText variant="meta">{item.note}</AppText> : null}
      </Column>
    </>
  );
  return onEdit ? (
    <Tappable onPress={() => onEdit(item.id)} style={styles.row}>
      {content}
      <Icon name="chevronRight" color={colors.secondary} />
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.inner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: glass.bar,
  },
});
