import type { TFunction } from 'i18next';
import { formatMoment } from '../../../locales/dateText';
import { describeCode } from '../../api/failure';
import { LOST_IN_RESTORE, type QueueEntry } from '../../redux/queue/entry';
import { summariseItem } from '../items/itemText';

function wordsIn(t: TFunction, { op, payload }: QueueEntry) {
  switch (op) {
    case 'checkIn':
      return [formatMoment(t, payload.arrivedAt)];
    case 'saveItem':
      return [summariseItem(t, payload), payload.note];
    case 'addPhoto':
    case 'editPhoto':
      return [
        payload.caption,
        ...(payload.annotations ?? []).map(mark => 'value' in mark && mark.value),
      ];
    case 'addNote':
      return [payload.kind === 'no_access' && t('notes.noAccess'), payload.text];
    case 'saveFindings':
      return [payload.findings, payload.recommendations];
    case 'signOff':
      return [payload.name];
    default:
      return [];
  }
}

/** Such as "Item · Ceiling: 28%", with everything that the user typed. */
export const describeEntry = (t: TFunction, entry: QueueEntry): string =>
  [t(`queue.ops.${entry.op}`), ...wordsIn(t, entry)].filter(Boolean).join(' · ');

export function describeFault(
  t: TFunction,
  { errorCode, lastError }: QueueEntry,
): string | undefined {
  if (errorCode === LOST_IN_RESTORE) return t('queue.lostInRestore');
  // The server's own sentence names the field.
  if (errorCode === null || errorCode === 'invalid_input') return lastError ?? undefined;
  return describeCode(t, errorCode, lastError ?? '');
}
