import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/postgres';
import { readSettings } from '../../server/config';
import { startServer } from '../../server/startServer';

/** The real server on a throw-away database and photo folder, with a clock that tests can move. */
export async function startTestServer(environment = {}) {
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'tidemark-test-'));
  const settings = readSettings({
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDir,
    PORT: '0',
    ...environment,
  });
  let frozenAt;
  const now = () => frozenAt ?? Date.now();
  const server = await startServer(settings, { now, logLevel: 'error' });
  return {
    ...server,
    settings,
    now,
    /** Stops the server's clock at a moment; without one, it follows real time again. */
    setTime(moment?) {
      frozenAt = moment && new Date(moment).getTime();
    },
    async stop() {
      await server.stop();
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true, force: true })]);
    },
  };
}
