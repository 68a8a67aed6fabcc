import { sql } from 'kysely';
import { z } from 'zod';
import type { Routes } from './routes';
import { PUBLIC } from './signInCheck';

export const healthRoutes: Routes = async (app, { db }) => {
  const schema = { response: { 200: z.object({ ok: z.boolean() }) } };
  app.get('/health', { config: PUBLIC, schema }, async () => {
    await sql`select`.execute(db);
    return { ok: true };
  });
};
