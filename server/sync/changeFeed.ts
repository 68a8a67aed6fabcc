import { EventEmitter } from 'node:events';
import pg from 'pg';
import { SECOND } from '../../domain/dates';
import { clientOptions, SERVING_PATIENCE } from '../db/connection';

/** Stands for every administrator. Any other member of an audience is a user's id. */
export const OFFICE = 'office';

const EVERYONE = 'everyone';
const CHANNEL = 'tidemark';
const BATCH_DELAY_MS = 10;

/** Tells waiting polls, in every process, to look again. Only a hint: polls also time out. */
export interface ChangeFeed {
  /** Call after the commit. NOTIFY inside a transaction would make all commits take turns. */
  announce(audience: string[]): void;
  subscribe(audience: string[], wake: () => void): () => void;
  /** Ends all waiting. Requests that are still finishing go on announcing to other processes. */
  releaseWaiters(): void;
  mayWait(): boolean;
  close(): Promise<void>;
}

export async function openChangeFeed(databaseUrl: string): Promise<ChangeFeed> {
  const waiters = new EventEmitter().setMaxListeners(0);
  const unsent = new Set<string>();
  let listener: pg.Client | undefined;
  let batchTimer: NodeJS.Timeout | undefined;
  let retryTimer: NodeJS.Timeout | undefined;
  let released = false;
  let closed = false;

  async function listen() {
    const client = new pg.Client({
      ...clientOptions(databaseUrl),
      query_timeout: SERVING_PATIENCE,
    });
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => waiters.emit(payload));
    client.once('end', () => {
      listener = undefined;
      if (!closed) retryTimer = setTimeout(() => (connecting = listen()), SECOND);
    });
    try {
      await client.connect();
      // Hints need not survive a crash, so they need not wait for the disk.
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    } catch {
      return client.end();
    }
    listener = client;
    // Hints sent while there was no connection are gone.
    waiters.emit(EVERYONE);
    await sendBatch();
  }

  async function sendBatch() {
    if (!listener || unsent.size === 0) return;
    const audience = [...unsent];
    unsent.clear();
    await listener
      .query('select pg_notify($1, member) from unnest($2::text[]) member', [CHANNEL, audience])
      .catch(() => audience.forEach(member => unsent.add(member)));
  }

  function scheduleBatch() {
    if (closed || !listener || unsent.size === 0) return;
    batchTimer ??= setTimeout(async () => {
      await sendBatch();
      batchTimer = undefined;
      scheduleBatch();
    }, BATCH_DELAY_MS);
  }

  let connecting = listen();
  await connecting;

  return {
    announce(audience) {
      for (const member of audience) unsent.add(member);
      scheduleBatch();
    },
    subscribe(audience, wake) {
      const events = [...audience, EVERYONE];
      for (const event of events) waiters.on(event, wake);
      return () => events.forEach(event => waiters.off(event, wake));
    },
    releaseWaiters() {
      released = true;
      waiters.emit(EVERYONE);
    },
    mayWait: () => !released,
    async close() {
      closed = true;
      clearTimeout(batchTimer);
      clearTimeout(retryTimer);
      await connecting;
      await sendBatch();
      await listener?.end();
    },
  };
}
