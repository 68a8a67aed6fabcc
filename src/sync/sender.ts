import { AccessFailure } from '../api/exchange';
import { asFailure, type Failure } from '../api/failure';
import { sendingEnded, sendingProgressed } from '../redux/activity/slice';
import { retryDelayAfter, type QueueEntry } from '../redux/queue/entry';
import { attemptFailed, setAside } from '../redux/queue/slice';
import type { CaseShelf } from './caseShelf';
import type { SyncContext } from './context';
import type { Deliver } from './delivery';
import { unblockedEntries } from './order';

// Two uploads keep the link busy while one waits for its reply. Small writes have their own lane.
const LANE_WIDTH = { upload: 2, write: 2 };

const laneOf = (entry: QueueEntry) => (entry.op === 'addPhoto' ? 'upload' : 'write');

/** Decides when each queue entry is sent, and what a failure means for it. */
export function createSender({ device, store }: SyncContext, deliver: Deliver, shelf: CaseShelf) {
  const flights = new Map<string, { entry: QueueEntry; landing: Promise<void> }>();
  const backoffs = new Map<string, () => void>();
  const held = new Set<string>();
  const entries = () => store.getState().queue.entries;
  let isRunning = false;

  function endBackoffs() {
    for (const cancel of backoffs.values()) cancel();
    backoffs.clear();
  }

  async function giveUpCase({ id, caseId }: QueueEntry, { code, message }: Failure) {
    // An entry that was tried before may have arrived, so it gets a verdict of its own.
    const isUntried = (each: QueueEntry) => each.attempts === 0 && !flights.has(each.id);
    const doomed = entries().filter(
      each =>
        each.caseId === caseId &&
        !held.has(each.id) &&
        (each.id === id || each.refused || isUntried(each)),
    );
    store.dispatch(
      setAside(doomed.map(each => ({ ...each, errorCode: code, lastError: message }))),
    );
    endBackoffs();
    await store.flush();
    if (code === 'case_reassigned') await shelf.forget([caseId]).catch(() => undefined);
  }

  async function handleFailure(entry: QueueEntry, failure: Failure) {
    // The session is ending. The entry waits, untouched, for the user's next sign-in.
    if (failure instanceof AccessFailure) isRunning = false;
    if (!isRunning) return;
    if (failure.code === 'case_reassigned' || failure.code === 'case_closed') {
      return giveUpCase(entry, failure);
    }
    if (failure.isTemporary && !device.connected.get()) return;

    const { id, attempts } = entry;
    const lastError = Object.values(failure.fields)[0] ?? failure.message;
    const refused = !failure.isTemporary;
    store.dispatch(attemptFailed({ id, refused, errorCode: failure.code, lastError }));
    if (refused) return;
    const cancel = device.clock.after(retryDelayAfter(attempts + 1), () => {
      backoffs.delete(id);
      pump();
    });
    backoffs.set(id, cancel);
  }

  function hasRoomFor(entry: QueueEntry) {
    const lane = laneOf(entry);
    const beside = [...flights.values()].filter(flight => laneOf(flight.entry) === lane);
    // One write a case at a time keeps its history in the order in which the work was done.
    if (lane === 'write' && beside.some(flight => flight.entry.caseId === entry.caseId))
      return false;
    return beside.length < LANE_WIDTH[lane];
  }

  function launch(entry: QueueEntry) {
    const landing = deliver(entry)
      .catch((error: unknown) => handleFailure(entry, asFailure(error)))
      .finally(() => {
        flights.delete(entry.id);
        store.dispatch(sendingEnded(entry.id));
        pump();
      });
    flights.set(entry.id, { entry, landing });
    store.dispatch(sendingProgressed({ id: entry.id, fraction: 0 }));
  }

  function pump() {
    if (!isRunning || !device.connected.get()) return;
    for (const entry of unblockedEntries(entries())) {
      const isWaiting = entry.refused || held.has(entry.id) || backoffs.has(entry.id);
      if (!isWaiting && !flights.has(entry.id) && hasRoomFor(entry)) launch(entry);
    }
  }

  async function idle() {
    while (flights.size > 0) await Promise.all([...flights.values()].map(each => each.landing));
  }

  return {
    /** Resolves when nothing is in flight. Entries may still be waiting for their next attempt. */
    idle,
    start() {
      isRunning = true;
      pump();
    },
    /** Ends every wait between attempts. */
    sendNow() {
      endBackoffs();
      pump();
    },
    /** Keeps entries back until the returned function is called. */
    hold(ids: string[]) {
      for (const id of ids) held.add(id);
      return () => {
        for (const id of ids) held.delete(id);
        pump();
      };
    },
    stop() {
      isRunning = false;
      endBackoffs();
      return idle();
    },
  };
}

export type Sender = ReturnType<typeof createSender>;
