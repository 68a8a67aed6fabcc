import type { FastifyInstance } from 'fastify';
import type { Settings } from './config';
import { connect } from './db/connection';
import { migrate } from './db/migrate';
import { buildApp } from './http/app';
import { startReminderSweep } from './notifications/sweep';
import { openDirectoryStore } from './photos/directoryStore';
import type { Services } from './services';
import { openChangeFeed } from './sync/changeFeed';

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  stop(): Promise<void>;
}

interface Options {
  now?: () => number;
  logLevel?: string;
}

export async function startServer(
  settings: Settings,
  { now = Date.now, logLevel = 'info' }: Options = {},
): Promise<RunningServer> {
  const db = await connect(settings.DATABASE_URL);
  await migrate(db);
  const photoStore = await openDirectoryStore(settings.MEDIA_DIR);
  const feed = await openChangeFeed(settings.DATABASE_URL);
  const services = { db, photoStore, feed, now };

  const app = await buildApp(services, logLevel);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  const stopSweep = startReminderSweep(services, app.log);

  async function stop() {
    await stopSweep();
    await Promise.all([app.close(), feed.close()]);
    await db.destroy();
  }
  return { url, app, services, stop };
}
