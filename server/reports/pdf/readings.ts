import {
  dayOf,
  formatReading,
  isHighMoisture,
  measuredPoints,
  MOISTURE_THRESHOLD,
  type MeasuredPoint,
  type Reading,
} from '../../../domain/readings';
import { formatDate } from '../../../locales/dateText';
import { photoNumbersOf } from '../photoIndex';
import { asOneLine } from '../text/wrap';
import { footnote } from './blocks';
import type { Block } from './flow';
import { inGroupsOf } from './groups';
import { daysOf } from './measuredDays';
import type { Report } from './report';
import { strong, table, type Cell, type Column } from './table';
import { INK, TYPE } from './theme';

const VISITS_ACROSS = 6;
/** With more columns than this, a date needs two lines. */
const WHOLE_DATES_ACROSS = 4;

// Colour alone would be lost on a photocopy.
const HIGH_SIGN = '*';

const valueOf = (reading: Reading) =>
  isHighMoisture(reading)
    ? {
        text: `${HIGH_SIGN}\u00A0${formatReading(reading)}`,
        style: { ...TYPE.strongCell, color: INK.danger },
      }
    : { text: formatReading(reading), style: TYPE.cell };

function pointCell({ photos, t }: Report, { latest }: MeasuredPoint, shown: Reading[]): Cell {
  const numbers = photoNumbersOf(photos, shown);
  const details = [
    latest.readingType && t(`pdf.readings.${latest.readingType}`),
    numbers && t('pdf.photos.numbered', { number: numbers }),
  ];
  return [
    ...strong(asOneLine(latest.readingLabel)),
    { text: details.filter(Boolean).join(' · '), style: TYPE.small },
  ];
}

function pointsByVisit(report: Report, points: MeasuredPoint[], days: string[], position: number) {
  const { t } = report;
  const columns = days.map((day): Column => ({
    title:
      days.length > WHOLE_DATES_ACROSS
        ? t('pdf.stackedDate', { day: formatDate(t, day, 'short'), year: day.slice(0, 4) })
        : formatDate(t, day),
    width: Math.min(96, 366 / days.length),
    align: 'right',
  }));
  const rows = points.flatMap(point => {
    const byDay = days.map(day => point.readings.filter(reading => dayOf(reading) === day));
    const shown = byDay.flat();
    if (shown.length === 0) return [];
    const values = byDay.map(readings => (readings.length > 0 ? readings.map(valueOf) : '–'));
    return [[pointCell(report, point, shown), ...values]];
  });
  return table([{ title: t('pdf.columns.point') }, ...columns], rows, position > 0 ? 14 : 0);
}

/** Points down the side and visits across, in as many tables as the visits need. */
export function* readingTables(report: Report): Generator<Block> {
  const points = measuredPoints(report.record.items);
  const blocks = inGroupsOf(VISITS_ACROSS, daysOf(points)).flatMap((days, position) => [
    ...pointsByVisit(report, points, days, position),
  ]);
  const last = blocks.pop();
  if (!last) return;
  const hasHigh = report.record.items.some(isHighMoisture);
  yield* blocks;
  yield { ...last, keepWithNext: hasHigh };
  if (!hasHigh) return;
  yield* footnote(
    `${HIGH_SIGN} ${report.t('pdf.readings.high', { threshold: MOISTURE_THRESHOLD })}`,
  );
}

export function readingRemarks({ record, t }: Report): Iterable<Block> {
  const rows = measuredPoints(record.items)
    .flatMap(point => point.readings)
    .filter(reading => reading.note)
    .map(reading => [
      strong(asOneLine(reading.readingLabel)),
      formatDate(t, dayOf(reading)),
      [valueOf(reading)],
      reading.note ?? '',
    ]);
  const columns = [
    { title: t('pdf.columns.point'), width: 124 },
    { title: t('pdf.columns.date'), width: 94 },
    { title: t('pdf.columns.reading'), width: 66 },
    { title: t('pdf.columns.remarks') },
  ];
  return table(columns, rows);
}
