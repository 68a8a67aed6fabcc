import { changeBetween, dayOf, measuredPoints, type Reading } from '../../../domain/readings';
import type { ReportItem } from '../../../domain/schemas/item';

const VISITS_IN_A_TREND = 8;

export interface Trend {
  previous: Reading;
  change: number | null;
  values: number[];
}

/** For each reading whose point was measured on an earlier visit, how it has moved. */
export function trendsById(items: readonly ReportItem[]): Map<string, Trend> {
  const trends = new Map<string, Trend>();
  for (const { readings } of measuredPoints(items)) {
    const lastOfEachVisit: Reading[] = [];
    for (const reading of readings) {
      const last = lastOfEachVisit.at(-1);
      if (last && dayOf(last) === dayOf(reading)) {
        lastOfEachVisit.pop();
      }
      const previous = lastOfEachVisit.at(-1);
      lastOfEachVisit.push(reading);
      if (!previous) continue;
      const values = lastOfEachVisit.slice(-VISITS_IN_A_TREND).map(each => each.readingValue);
      trends.set(reading.id, { previous, change: changeBetween(previous, reading), values });
    }
  }
  return trends;
}
