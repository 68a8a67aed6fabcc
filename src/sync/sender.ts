import { AccessFailure } from '../api/exchange';
import { asFailure, type Failure } from '../api/failure';
import { sendingEnded, sendingProgressed } from '../redux/activity/slice';
import { retryDelayAfter, type QueueEntry } from '../redux/queue/entry';
import { attemptFailed, setAside } from '../redux/queue/slice';
import type { SyncContext } from './context';
import type { Deliver } from './delivery';
import { unblockedEntries, withDependents } from './order';
import { dropObsolete } from './removal';

// Small writes have their own lane. An upload that has sent its last byte makes way for the next,
// so the link stays busy while replies are awaited and stored.
const SENDING_AT_ONCE = 2;
const MOST_IN_FLIGHT = 6;

const laneOf = (entry: QueueEntry) => (entry.op === 'addPhoto' ? 'upload' : 'write');

interface Flight {
  entry: QueueEntry;
  landing: Promise<void>;
  controller: AbortController;
  /** It set out before a reconnection or a Retry, so its failure says nothing about the present. */
  isOutdated: boolean;
}

/** Decides when each queue entry is sent, and what a failure means for it. */
export function createSender(context: SyncContext, deliver: Deliver) {
  const { device, store } = context;
  const flights = new Map<string, Flight>();
  const backoffs = new Map<string, () => void>();
  const held = new Set<string>();
  const entries = () => store.getState().queue.entries;
  let isRunning = false;

  function endBackoffs() {
    for (const cancel of backoffs.values()) cancel();
    backoffs.clear();
  }

  /** The case's other entries may have arrived unanswered, so each gets a verdict of its own. */
  async function giveUp({ id, caseId }: QueueEntry, { code, message }: Failure) {
    const doomed = withDependents(
      entries().filter(each => each.caseId === caseId && !held.has(each.id)),
      each => each.id === id || each.refused,
    );
    store.dispatch(
      setAside(doomed.map(each => ({ ...each, errorCode: code, lastError: message }))),
    );
    endBackoffs();
    await store.flush();
  }

  function countAttempt({ id }: QueueEntry, failure: Failure) {
    const lastError = Object.values(failure.fields)[0] ?? failure.message;
    const refused = !failure.isTemporary;
    store.dispatch(attemptFailed({ id, refused, errorCode: failure.code, lastError }));
  }

  function backOff(entry: QueueEntry, failure: Failure) {
    if (!isRunning || !device.connected.get() || flights.get(entry.id)?.isOutdated) return;
    countAttempt(entry, failure);
    const cancel = device.clock.after(retryDelayAfter(entry.attempts + 1), () => {
      backoffs.delete(entry.id);
      pump();
    });
    backoffs.set(entry.id, cancel);
  }

  async function handleFailure(entry: QueueEntry, failure: Failure) {
    if (failure.isTemporary) return backOff(entry, failure);
    if (['case_reassigned', 'case_closed'].includes(failure.code)) return giveUp(entry, failure);
    if (failure instanceof AccessFailure) {
      isRunning = false;
      // The entry waits for the next sign-in, unless it would end that session too.
      if (failure.code !== 'wrong_role') return;
    }
    countAttempt(entry, failure);
    const saved = entries().filter(each => each.caseId === entry.caseId && !held.has(each.id));
    await dropObsolete(context, saved);
  }

  function hasRoomFor(entry: QueueEntry) {
    const lane = laneOf(entry);
    const beside = [...flights.values()].filter(flight => laneOf(flight.entry) === lane);
    // One write a case at a time keeps its history in the order in which the work was done.
    if (lane === 'write' && beside.some(flight => flight.entry.caseId === entry.caseId))
      return false;
    const sending = beside.filter(
      flight => store.getState().activity.sending[flight.entry.id] !== 1,
    );
    return sending.length < SENDING_AT_ONCE && beside.length < MOST_IN_FLIGHT;
  }

  function launch(entry: QueueEntry) {
    const controller = new AbortController();
    const onUploadProgress = (fraction: number) => {
      store.dispatch(sendingProgressed({ id: entry.id, fraction }));
      if (fraction === 1) pump();
    };
    const landing = deliver(entry, { signal: controller.signal, onUploadProgress })
      .catch((error: unknown) => handleFailure(entry, asFailure(error)))
      .finally(() => {
        flights.delete(entry.id);
        store.dispatch(sendingEnded(entry.id));
        pump();
      });
    flights.set(entry.id, { entry, landing, controller, isOutdated: false });
    store.dispatch(sendingProgressed({ id: entry.id, fraction: 0 }));
  }

  function pump() {
    // A photo that was deleted or discarded must not go on uploading.
    for (const [id, { controller }] of flights) {
      if (!entries().some(entry => entry.id === id)) controller.abort();
    }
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
    /** Acts on a change to the queue. */
    pump,
    start() {
      isRunning = true;
      pump();
    },
    /** Ends every wait between attempts. */
    sendNow() {
      for (const flight of flights.values()) flight.isOutdated = true;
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
