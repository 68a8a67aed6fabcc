import { Refusal } from '../errors';
import { by } from '../order';
import type { Case, Tombstone } from '../schemas/case';

/** The most check-ins, items or notes that one case holds. */
const MAX_RECORDS = 1000;

export function assertRoomIn(records: readonly unknown[]): void {
  if (records.length >= MAX_RECORDS) throw new Refusal('case_full');
}

export const withoutId = <Row extends { id: string }>(rows: readonly Row[], id: string): Row[] =>
  rows.filter(row => row.id !== id);

/** Adds or replaces a row, keeping the list in order of time, then id. */
export const withRow = <Row extends { id: string }>(
  rows: readonly Row[],
  row: Row,
  timeOf: (row: Row) => string,
): Row[] => [...withoutId(rows, row.id), row].sort(by(timeOf, each => each.id));

export const tombstoneOf = (
  record: Case,
  kind: Tombstone['kind'],
  id: string,
): Tombstone | undefined =>
  record.tombstones.find(tombstone => tombstone.id === id && tombstone.kind === kind);
