import { hongKongDate } from './dates';
import { by } from './order';
import type { Case } from './schemas/case';

type Records = Pick<Case, 'checkIns' | 'items' | 'photos'>;

export interface Visit extends Records {
  date: string;
  /** Counts from 1. */
  number: number;
}

/** A case's records by the Hong Kong day on which they were first made, oldest first. */
export function visitsOf({ checkIns, items, photos }: Records): Visit[] {
  const days = new Map<string, Records>();
  const dayOf = (moment: string) => {
    const date = hongKongDate(moment);
    const records = days.get(date) ?? { checkIns: [], items: [], photos: [] };
    days.set(date, records);
    return records;
  };
  for (const checkIn of checkIns) dayOf(checkIn.arrivedAt).checkIns.push(checkIn);
  for (const item of items) dayOf(item.recordedAt).items.push(item);
  for (const photo of photos) dayOf(photo.takenAt).photos.push(photo);
  return [...days]
    .sort(by(([date]) => date))
    .map(([date, records], index) => ({ date, number: index + 1, ...records }));
}
