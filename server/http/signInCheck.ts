import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../domain/errors';
import { id } from '../../domain/schemas/fields';
import type { Session } from '../auth/sessions';
import type { Writer } from '../db/receipts';
import type { Services } from '../services';
import { parseInput } from './validation';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
  }
  interface FastifyContextConfig {
    /** Without it, a route is for any signed-in user who has set their own password. */
    access?: 'public' | 'temporaryPassword' | 'admin';
  }
}

export const PUBLIC = { access: 'public' } as const;
export const BEFORE_PASSWORD_CHANGE = { access: 'temporaryPassword' } as const;
export const ADMIN_ONLY = { access: 'admin' } as const;

export function readSession({ findSession }: Services, request: FastifyRequest): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('session_expired');
  return findSession(token);
}

/** Runs before the body is read, so a stranger's upload costs nothing. */
export function requireSignIn(app: FastifyInstance, services: Services): void {
  app.decorateRequest('session');
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    request.session = await readSession(services, request);
    const { user } = request.session;
    if (user.mustChangePassword && access !== 'temporaryPassword') {
      throw new Refusal('password_change_required');
    }
    if (access === 'admin' && user.role !== 'admin') throw new Refusal('wrong_role');
  });
}

export const keyHeader = z.object({ 'idempotency-key': id.optional() });

export const writerOf = (request: FastifyRequest): Writer => ({
  actor: request.session.user,
  key: parseInput(keyHeader, request.headers)['idempotency-key'],
});
