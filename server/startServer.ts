import type { FastifyInstance } from 'fastify';
import { sessionFinder } from './auth/sessions';
import { startChores } from './chores';
import type { Settings } from './config';
import { connect, SERVING_PATIENCE } from './db/connection';
import { migrate } from './db/migrate';
import { buildApp } from './http/app';
import { listen } from './http/listen';
import { officeSite } from './office/site';
import { openBucketStore } from './photos/bucketStore';
import { openDirectoryStore } from './photos/directoryStore';
import type { Services } from './services';
import { openChangeFeed } from './sync/changeFeed';

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  services: Services;
  /** Finishes the requests under way and answers the waiting polls. */
  stop(): Promise<void>;
}

interface Options {
  now?: () => number;
  logLevel?: string;
  /** The folder of the browser build, to serve at `/office/`. */
  officeDir?: string;
}

const openPhotoStore = (settings: Settings) =>
  settings.MEDIA_DIR === undefined
    ? openBucketStore(settings)
    : openDirectoryStore(settings.MEDIA_DIR);

export async function startServer(
  settings: Settings,
  { now = Date.now, logLevel = settings.LOG_LEVEL, officeDir }: Options = {},
): Promise<RunningServer> {
  const photoStore = await openPhotoStore(settings);
  // A migration may take longer than any request is allowed.
  const patientDb = await connect(settings.DATABASE_URL);
  await migrate(patientDb).finally(() => patientDb.destroy());

  const db = await connect(settings.DATABASE_URL, SERVING_PATIENCE);
  const feed = await openChangeFeed(settings.DATABASE_URL);
  const services = { db, photoStore, feed, now, findSession: sessionFinder(db, now) };
  const disconnect = () => Promise.all([feed.close(), db.destroy()]);

  try {
    const app = await buildApp(services, settings, logLevel);
    if (officeDir) await app.register(officeSite, { root: officeDir });
    const { url, drain } = await listen(app, settings);
    const stopChores = startChores(services, settings, app.log);
    const stop = async () => {
      feed.releaseWaiters();
      await Promise.all([drain(), stopChores()]);
      await disconnect();
    };
    let stopped: Promise<void> | undefined;
    return { url, app, services, stop: () => (stopped ??= stop()) };
  } catch (error) {
    await disconnect();
    throw error;
  }
}
