import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../dev/postgres';
import { connect } from '../../server/db/connection';
import { addPerson } from '../support/firm';
import { buildInstallation, launchServer } from '../support/installation';

export async function openScratchDatabase() {
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  const db = await connect(url);
  onTestFinished(() => db.destroy());
  return { url, db };
}

/** A production process on a database and photo folder of its own. All of it goes with the test. */
export async function setUpRig(overrides = {}) {
  const { folder, remove } = await buildInstallation();
  onTestFinished(remove);
  const { url, db } = await openScratchDatabase();

  const settings = {
    DATABASE_URL: url,
    MEDIA_DIR: join(folder, 'photos'),
    TMPDIR: join(folder, 'tmp'),
    PORT: '0',
    ...overrides,
  };
  await mkdir(settings.TMPDIR);

  async function startProcess(differences = {}) {
    const started = await launchServer(folder, { ...settings, ...differences });
    onTestFinished(() => started.stop('SIGKILL'));
    return { ...started, port: new URL(started.url).port };
  }

  const server = await startProcess();
  const hire = role => addPerson({ url: server.url, services: { db }, now: Date.now }, role);
  return {
    folder,
    settings,
    db,
    server,
    startProcess,
    admin: await hire('admin'),
    hireTechnicians: length => Promise.all(Array.from({ length }, () => hire('technician'))),
  };
}
