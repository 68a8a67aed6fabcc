import type { TFunction } from 'i18next';
import { formatReading } from '../../domain/readings';
import type { Case } from '../../domain/schemas/case';
import type { ReportItem } from '../../domain/schemas/item';
import type { Photo } from '../../domain/schemas/photo';
import { formatDate } from '../../locales/dateText';
import { asOneLine } from './text/wrap';

export interface NumberedPhoto extends Photo {
  /** Counts from 1 in the order taken. The report and the archive use the same numbers. */
  number: number;
  item: ReportItem | undefined;
}

export const numberPhotos = ({ photos, items }: Case): NumberedPhoto[] =>
  photos.map((photo, index) => ({
    ...photo,
    caption: asOneLine(photo.caption),
    number: index + 1,
    item: items.find(item => item.id === photo.itemId),
  }));

/** Such as "Bathroom ceiling" or "Ceiling 42%". */
export function contentOfItem(t: TFunction, item: ReportItem): string {
  if (item.inspectionDate) return formatDate(t, item.inspectionDate);
  return asOneLine(item.seepageLocation ?? `${item.readingLabel} ${formatReading(item)}`);
}

export const describeItem = (t: TFunction, item: ReportItem | undefined): string =>
  item ? t(`pdf.itemPrefix.${item.kind}`) + contentOfItem(t, item) : '';

/** The numbers of the photos tied to these items, such as "1, 4–6". */
export function photoNumbersOf(photos: NumberedPhoto[], items: readonly ReportItem[]): string {
  const ranges: number[][] = [];
  for (const { number } of photos.filter(photo => items.some(item => item.id === photo.itemId))) {
    const last = ranges.at(-1);
    if (last?.at(-1) === number - 1) last.push(number);
    else ranges.push([number]);
  }
  return ranges
    .flatMap(run => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String)))
    .join(', ');
}
