import { readSettings } from './config';
import { runCommand } from './runCommand';
import { startServer } from './startServer';

runCommand(async () => {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void server.stop());
});
