import { hongKongDate } from './dates';
import { by } from './order';
import type { ItemContent, ReadingType, ReadingUnit, ReportItem } from './schemas/item';

/** The government's Joint Office investigates seepage from this moisture content up. */
export const MOISTURE_THRESHOLD = 35;

export const UNIT_OF_TYPE: Record<ReadingType, ReadingUnit> = {
  moisture: '%',
  surface_temperature: '°C',
  insulation: 'MΩ',
};

export type Reading = ReportItem & { kind: 'reading'; readingLabel: string; readingValue: number };

type Measurement = Partial<ItemContent>;

export const isReading = (item: ReportItem): item is Reading => item.kind === 'reading';

/** The visit that a reading belongs to. */
export const dayOf = (reading: Reading): string => hongKongDate(reading.recordedAt);

export const isMoisture = ({ readingType, readingUnit }: Measurement): boolean =>
  readingType === 'moisture' && readingUnit === UNIT_OF_TYPE.moisture;

/** "<40%" is not flagged: the true value may be below the threshold. */
export const isHighMoisture = (reading: Measurement): boolean =>
  isMoisture(reading) &&
  reading.readingQualifier !== '<' &&
  (reading.readingValue ?? 0) >= MOISTURE_THRESHOLD;

export const unitOf = ({
  readingUnit,
  readingUnitName,
}: Omit<Measurement, 'readingValue'>): string =>
  (readingUnit === 'other' ? readingUnitName : readingUnit) ?? '';

/** Such as "28%", ">200 MΩ" or "0.3 mm". */
export function formatReading(reading: Measurement): string {
  const unit = unitOf(reading);
  const gap = ['', '%', '°C'].includes(unit) ? '' : ' ';
  return `${reading.readingQualifier ?? ''}${reading.readingValue ?? ''}${gap}${unit}`;
}

/** Readings are of one point when label, unit and type agree, whatever the spacing or case. */
const pointKeyOf = (reading: Reading) =>
  JSON.stringify([
    reading.readingLabel.normalize('NFKC').toLowerCase().replace(/\s/g, ''),
    unitOf(reading),
    reading.readingType,
  ]);

export interface MeasuredPoint {
  key: string;
  /** Oldest first. */
  readings: Reading[];
  latest: Reading;
}

/** The case's measured points, in the order in which they were first measured. */
export function measuredPoints(items: readonly ReportItem[]): MeasuredPoint[] {
  const points = new Map<string, MeasuredPoint>();
  for (const reading of items.filter(isReading).sort(by(item => item.recordedAt))) {
    const key = pointKeyOf(reading);
    const point = points.get(key) ?? { key, readings: [], latest: reading };
    point.readings.push(reading);
    points.set(key, { ...point, latest: reading });
  }
  return [...points.values()];
}

/** The difference, without binary rounding noise. Null when either value is only a bound. */
export function changeBetween(earlier: Reading, later: Reading): number | null {
  if (earlier.readingQualifier || later.readingQualifier) return null;
  return Number((later.readingValue - earlier.readingValue).toFixed(6));
}

/** Readings of the last measured visit whose points have no value today. */
export function readingsToRepeat(items: readonly ReportItem[], today: string): Reading[] {
  const lastVisit = items
    .filter(isReading)
    .map(dayOf)
    .filter(day => day < today)
    .sort()
    .pop();
  return measuredPoints(items)
    .map(point => point.latest)
    .filter(reading => dayOf(reading) === lastVisit);
}
