import { join } from 'node:path';
import { readSettings } from './config';
import { runCommand } from './runCommand';
import { startServer } from './startServer';

runCommand(async () => {
  const officeDir = join(import.meta.dirname, '..', 'office');
  const { url, app, stop } = await startServer(readSettings(process.env), { officeDir });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    // Not `once`: under npm the signal can arrive twice, and the second would cut requests short.
    process.on(signal, () => {
      app.log.info({ signal }, 'stopping');
      void stop();
    });
  }
  // Node's own report would print the error's fields, which can hold a row's values.
  process.on('uncaughtException', err => {
    app.log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  app.log.info({ url }, 'ready');
});
