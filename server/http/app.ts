import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { Refusal } from '../../domain/errors';
import type { Settings } from '../config';
import type { Services } from '../services';
import { replyWithError } from './errorReplies';
import { FEATURES } from './features';
import { acceptJsonBodies, MAX_JSON_BYTES, serializeWithZod } from './json';
import { limitRequestRate, SLOW_CLIENT_LIMITS } from './limits';
import { loggingAt } from './logging';
import { serveOpenApi } from './openApi';
import { requireSignIn } from './signInCheck';
import { validateWithZod } from './validation';

export async function buildApp(
  services: Services,
  settings: Settings,
  logLevel: string,
): Promise<FastifyInstance> {
  const app = Fastify({
    ...loggingAt(logLevel),
    ...SLOW_CLIENT_LIMITS,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validateWithZod);
  app.setSerializerCompiler(serializeWithZod);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'x-request-id': request.id,
    });
    done();
  });
  await limitRequestRate(app, settings);
  requireSignIn(app, services);
  acceptJsonBodies(app);
  await app.register(multipart);
  await serveOpenApi(app);
  for (const routes of FEATURES) await app.register(routes, services);
  return app;
}
