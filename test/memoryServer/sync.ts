import { hash } from 'node:crypto';
import { toInstant } from '../../domain/dates';
import { by } from '../../domain/order';
import { caseDownloadSchema, POLL_HOLD, RECENT_CLOSED_CASES } from '../../domain/schemas/sync';
import { inboxOf } from './alerts';
import { casesOf } from './cases';

export const syncRoutes = ({ tables, clock }) => ({
  'GET /sync'({ user }) {
    const readable = casesOf(tables, user);
    const closed = readable
      .filter(each => each.status === 'closed')
      .sort(by(each => each.closedAt));
    const longClosed = closed.slice(0, -RECENT_CLOSED_CASES);
    const revisions = readable
      .filter(record => !longClosed.includes(record))
      .map(({ id, rev }) => ({ id, rev }));
    const { notifications, unread } = inboxOf(tables, user);
    const state = {
      epoch: tables.epoch,
      user,
      cases: user.role === 'admin' ? [] : revisions,
      closedCount: closed.length,
      unread,
      alertsToken: `${notifications[0]?.id} ${unread}`,
    };
    const token = hash('sha1', JSON.stringify([state, revisions]));
    return { ...state, token, serverTime: toInstant(clock.now()) };
  },

  'POST /sync/cases'({ user, body }) {
    const { ids } = caseDownloadSchema.parse(body);
    return { cases: casesOf(tables, user).filter(record => ids.includes(record.id)) };
  },
});

/** Wraps a `send`, so that a poll is held by this clock until a write has changed its answer. */
export function holdingPolls(send, clock) {
  const waiting = new Set();

  async function hold(since, headers) {
    const end = clock.now() + POLL_HOLD;
    for (;;) {
      let wake;
      const woken = new Promise(resolve => waiting.add((wake = resolve)));
      const cancel = clock.after(end - clock.now(), wake);
      const reply = await send('GET', '/sync', undefined, headers);
      const isOver = reply.body.token !== since || clock.now() >= end;
      if (!isOver) await woken;
      cancel();
      waiting.delete(wake);
      if (isOver) return reply;
    }
  }

  return async (method, path, body, headers) => {
    const since = /^\/sync\?since=(.+)/.exec(path)?.[1];
    if (since) return hold(since, headers);
    const reply = await send(method, path, body, headers);
    if (method !== 'GET' && path !== '/sync/cases') for (const wake of waiting) wake();
    return reply;
  };
}
