import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import react from '@vitejs/plugin-react';
import { createServer, mergeConfig } from 'vite';
import { browserConfig } from '../scripts/browserConfig';
import { readSettings } from '../server/config';
import { runCommand } from '../server/runCommand';
import { startServer } from '../server/startServer';
import { apiProxy } from './apiProxy';
import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import { dropDatabase, ensureDatabase } from './postgres';
import { seedDemoFirm } from './seed';

const SEEDED = '.dev/seeded';

async function startApi() {
  // One database a checkout, because its photos are in that checkout's `.dev`.
  const database = `tidemark_dev_${hash('sha1', process.cwd()).slice(0, 8)}`;
  if (!existsSync(SEEDED)) await dropDatabase(database);
  const { HOST, PORT } = process.env;
  const DATABASE_URL = await ensureDatabase(database);
  const api = await startServer(
    readSettings({ HOST, PORT, DATABASE_URL, MEDIA_DIR: '.dev/photos', LOG_LEVEL: 'warn' }),
  );

  if (!(await api.services.db.selectFrom('users').select('id').executeTakeFirst())) {
    console.log('Setting up the demo firm…');
    await seedDemoFirm(api.services);
    await writeFile(SEEDED, database);
  }
  return api;
}

runCommand(async () => {
  const api = await startApi();
  const site = await createServer(
    mergeConfig(browserConfig('dev', 'development'), {
      plugins: [react()],
      server: { proxy: apiProxy(api.url), warmup: { clientFiles: ['main.tsx'] } },
    }),
  );
  const url = (await site.listen()).resolvedUrls?.local[0];

  console.log(`
Tidemark is running.

  Phone  ${url}
  Desk   ${url}?desk
  API    ${api.url}

Test logins, all with the password ${TEST_PASSWORD}
${TEST_LOGINS.map(({ email, role }) => `  ${email.padEnd(22)}${role}`).join('\n')}
`);
});
