import { dayOf, type MeasuredPoint } from '../../../domain/readings';
import { distinct } from './groups';

/** The visits on which any of these points was measured, oldest first. */
export const daysOf = (points: readonly MeasuredPoint[]): string[] =>
  distinct(points.flatMap(point => point.readings.map(dayOf))).sort();
