import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { Refusal } from '../../domain/errors';
import type { Services } from '../services';
import { replyWithError } from './errorReplies';
import { FEATURES } from './features';
import { requireSignIn } from './signInCheck';
import { validateWithZod } from './validation';

export async function buildApp(services: Services, logLevel: string): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: logLevel }, frameworkErrors: replyWithError });
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    done();
  });
  requireSignIn(app, services);
  await app.register(multipart);
  for (const routes of FEATURES) await app.register(routes, services);
  return app;
}
