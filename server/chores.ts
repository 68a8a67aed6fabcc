import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { HOUR, MINUTE, SECOND } from '../domain/dates';
import { removeOldSessions } from './auth/sessions';
import { forgetOldFailures } from './auth/throttle';
import { mergeOpenCounts } from './cases/openCounts';
import type { Settings } from './config';
import { sendDueReminders } from './notifications/sweep';
import { removeDeletedFiles } from './photos/deletedFiles';
import type { Services } from './services';

export async function cleanUp(
  services: Services,
  { PHOTO_REMOVAL_DAYS }: Settings,
  stopping?: AbortSignal,
): Promise<void> {
  const { db, photoStore, now } = services;
  await removeOldSessions(db, now());
  await forgetOldFailures(services);
  await removeDeletedFiles(services, PHOTO_REMOVAL_DAYS, stopping);
  await photoStore.removeUnfinished?.(now() - HOUR);
}

/** Starts the work that no request asks for. Every process does it all. Returns how to stop. */
export function startChores(
  services: Services,
  settings: Settings,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function every(interval: number, name: string, run: () => Promise<void>) {
    while (!signal.aborted) {
      await run().catch(err => log.error({ err }, `${name} failed`));
      await sleep(interval, undefined, { signal }).catch(() => undefined);
    }
  }

  const chores = [
    every(30 * SECOND, 'reminder sweep', () => sendDueReminders(services)),
    every(MINUTE, 'count merging', () => mergeOpenCounts(services.db)),
    every(HOUR, 'clean-up', () => cleanUp(services, settings, signal)),
  ];
  return async () => {
    stopping.abort();
    await Promise.all(chores);
  };
}
