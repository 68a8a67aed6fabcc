import { hongKongDate } from '../../../domain/dates';
import type { MeasuredPoint, Reading } from '../../../domain/readings';
import { distinct } from './groups';

export const dayOf = (reading: Reading): string => hongKongDate(reading.recordedAt);

/** The visits on which any of these points was measured, oldest first. */
export const daysOf = (points: readonly MeasuredPoint[]): string[] =>
  distinct(points.flatMap(point => point.readings.map(dayOf))).sort();
