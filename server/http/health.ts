import { healthReplySchema } from '../../domain/schemas/sync';
import { EPOCH } from '../sync/epoch';
import type { Routes } from './routes';
import { PUBLIC } from './signInCheck';

export const healthRoutes: Routes = async (app, { db }) => {
  app.get('/health', { config: PUBLIC, schema: { response: { 200: healthReplySchema } } }, () =>
    db.selectNoFrom(EPOCH.as('epoch')).executeTakeFirstOrThrow(),
  );
};
