import { subjectOf } from '../../../domain/schemas/change';
import type { QueueEntry } from '../../redux/queue/entry';

/** The first unsent entry about a record, or of a kind that has no record id. */
export const entryAbout = (pending: QueueEntry[], idOrOp: string): QueueEntry | undefined =>
  pending.find(entry => (subjectOf(entry) ?? entry.op) === idOrOp);
