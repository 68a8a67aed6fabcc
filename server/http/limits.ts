import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { MINUTE, SECOND } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import { POLL_HOLD } from '../../domain/schemas/sync';
import type { Settings } from '../config';

export const SLOW_CLIENT_LIMITS = {
  http: { headersTimeout: 20 * SECOND, connectionsCheckingInterval: 2 * SECOND },
  /** Silence in both directions. */
  connectionTimeout: 2 * POLL_HOLD,
  /** The largest photo takes just over eight minutes at 256 kbit/s. */
  requestTimeout: 10 * MINUTE,
};

/** Counts by address, in this process's memory, so a flood is refused before it costs a query. */
export async function limitRequestRate(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });
  const countRequest = app.createRateLimit({ max: settings.REQUESTS_PER_MINUTE });
  // Each costs a password hash, and needs no account.
  const countSignIn = app.createRateLimit({ max: settings.SIGN_INS_PER_MINUTE });

  app.addHook('onRequest', async (request, reply) => {
    const count = request.routeOptions.url === '/auth/login' ? countSignIn : countRequest;
    const tally = await count(request);
    if (tally.isAllowed || !tally.isExceeded) return;
    reply.header('retry-after', tally.ttlInSeconds);
    throw new Refusal('too_many_requests');
  });
}
