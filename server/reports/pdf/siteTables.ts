import { hongKongTime } from '../../../domain/dates';
import { visitsOf } from '../../../domain/visits';
import { formatDate } from '../../../locales/dateText';
import { photoNumbersOf } from '../photoIndex';
import { asOneLine } from '../text/wrap';
import type { Block } from './flow';
import { distinct } from './groups';
import type { Report } from './report';
import { strong, table } from './table';

/** Only a check-in or an inspection date says that someone came. An old library photo does not. */
export function visitsTable({ record, photos, t }: Report): Iterable<Block> {
  const attended = visitsOf(record).filter(visit => visit.checkIns.length > 0);
  const inspected = record.items.flatMap(item => item.inspectionDate ?? []);
  const dates = distinct([...attended.map(visit => visit.date), ...inspected]).sort();
  const rows = dates.map(date => {
    const checkIns = attended.find(visit => visit.date === date)?.checkIns ?? [];
    const items = record.items.filter(item => item.inspectionDate === date);
    return [
      strong(formatDate(t, date)),
      checkIns.map(checkIn => hongKongTime(checkIn.arrivedAt)).join(t('pdf.listSeparator')),
      distinct(checkIns.map(checkIn => asOneLine(checkIn.userName))).join(t('pdf.listSeparator')),
      distinct(items.flatMap(item => item.note ?? [])).join('\n'),
      photoNumbersOf(photos, items),
    ];
  });
  const columns = [
    { title: t('pdf.columns.date'), width: 100 },
    { title: t('pdf.columns.arrival'), width: 76 },
    { title: t('pdf.facts.technician'), width: 116 },
    { title: t('pdf.columns.remarks') },
    { title: t('pdf.photos.title'), width: 64 },
  ];
  return table(columns, rows);
}

export function locationsTable({ record, photos, t }: Report): Iterable<Block> {
  const rows = record.items
    .filter(item => item.kind === 'seepage_location')
    .map((item, index) => [
      String(index + 1),
      strong(asOneLine(item.seepageLocation ?? '')),
      item.note ?? '',
      photoNumbersOf(photos, [item]),
    ]);
  const columns = [
    { title: t('pdf.columns.number'), width: 40 },
    { title: t('pdf.columns.location') },
    { title: t('pdf.columns.remarks'), width: 230 },
    { title: t('pdf.photos.title'), width: 64 },
  ];
  return table(columns, rows);
}
