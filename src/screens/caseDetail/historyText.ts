import type { TFunction } from 'i18next';
import type { HistoryEntry } from '../../../domain/schemas/history';
import { TEXT } from '../../../locales';
import { summariseItem } from '../items/itemText';

type FieldName = keyof typeof TEXT.en.fields;

const isNamedField = (name: string): name is FieldName => name in TEXT.en.fields;

/** What a history line adds to its heading: the values involved, or the words that were written. */
export function historyDetailText(t: TFunction, { action, detail }: HistoryEntry): string {
  const items = [detail.previousItem, detail.item].flatMap(item =>
    item ? summariseItem(t, item) : [],
  );
  if (items.length > 0) return [...new Set(items)].join(' → ');
  const fields = Object.entries(detail.overwritten ?? {}).flatMap(([name, value]) => {
    if (!isNamedField(name)) return [];
    const label = t(`fields.${name}`);
    if (typeof value !== 'string' || value === '' || /Id$|At$/.test(name)) return label;
    return t(action === 'superseded' ? 'history.lostValue' : 'history.oldValue', { label, value });
  });
  return detail.text ?? fields.join('\n');
}
