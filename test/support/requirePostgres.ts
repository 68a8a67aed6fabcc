import { createScratchDatabase } from '../../dev/postgres';
import { loadEnvFile } from '../../server/config';

/** Stops the run with one message, rather than one failure a test. */
export default async function requirePostgres() {
  loadEnvFile();
  try {
    await (await createScratchDatabase()).drop();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
