import { loadEnvFile } from './config';
import { Outage } from './outage';
import { SetupError } from './setupError';

/** Runs a program's body. A set-up fault or an outage ends it with one plain message. */
export function runCommand(body: () => Promise<void>): void {
  loadEnvFile();
  body().catch((error: unknown) => {
    console.error(error instanceof SetupError || error instanceof Outage ? error.message : error);
    process.exit(1);
  });
}
