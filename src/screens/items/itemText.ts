import type { TFunction } from 'i18next';
import { formatReading } from '../../../domain/readings';
import type { ItemContent, ItemKind } from '../../../domain/schemas/item';
import { formatDate } from '../../../locales/dateText';
import type { IconName } from '../../components/ui';

export const KIND_ICONS: Record<ItemKind, IconName> = {
  inspection_date: 'calendarCheck',
  reading: 'gauge',
  seepage_location: 'droplets',
};

/** An item in a few words, such as "Ceiling: 28%". */
export function summariseItem(t: TFunction, item: Partial<ItemContent>): string {
  if (item.inspectionDate) return formatDate(t, item.inspectionDate);
  return (
    item.seepageLocation ??
    t('items.labelled', { label: item.readingLabel, value: formatReading(item) })
  );
}
