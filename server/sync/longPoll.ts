import type { FastifyReply, FastifyRequest } from 'fastify';
import { POLL_HOLD, type SyncState } from '../../domain/schemas/sync';
import { readSession } from '../http/signInCheck';
import type { Services } from '../services';
import { OFFICE } from './changeFeed';
import { readSyncState } from './syncState';

/** Answers as soon as the caller's state differs from `since`. It holds no connection meanwhile. */
export async function awaitChange(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
  since: string,
): Promise<SyncState> {
  const { id, role } = request.session.user;
  let wake = () => {};
  // The caller may have hung up while its session was being read.
  let isOver = reply.raw.destroyed;
  const finish = () => {
    isOver = true;
    wake();
  };
  const audience = role === 'admin' ? [id, OFFICE] : [id];
  const unsubscribe = services.feed.subscribe(audience, () => wake());
  const timer = setTimeout(finish, POLL_HOLD);
  reply.raw.once('close', finish);

  try {
    for (;;) {
      // Armed before reading, so that a change which lands during the read is not missed.
      const woken = new Promise<void>(resolve => (wake = resolve));
      const { user } = await readSession(services, request);
      const state = await readSyncState(services, user);
      if (state.token !== since || isOver || !services.feed.mayWait()) return state;
      await woken;
      if (reply.raw.destroyed) return state;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
