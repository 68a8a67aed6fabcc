import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { clientOptions, unreachable } from '../server/db/connection';

/** Takes only the server from `DATABASE_URL`, so that dev and tests never touch a real database. */
export function urlOfDatabase(name: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.pathname = `/${name}`;
  return url.href;
}

export async function onServer<Result>(work: (client: pg.Client) => Promise<Result>) {
  const url = urlOfDatabase('postgres');
  const client = new pg.Client(clientOptions(url));
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw unreachable(url, error);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async client => {
    const found = await client.query('select from pg_database where datname = $1', [name]);
    if (found.rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8' locale 'C'`,
    );
  });
  return urlOfDatabase(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(client =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

export async function createScratchDatabase() {
  const name = `tidemark_scratch_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
