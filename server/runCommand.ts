import { loadEnvFile, SetupError } from './config';

/** Runs a program's body. A set-up fault ends it with one plain message. */
export function runCommand(body: () => Promise<void>): void {
  loadEnvFile();
  body().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
