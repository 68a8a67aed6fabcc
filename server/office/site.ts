import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { PUBLIC } from '../http/signInCheck';

// react-native-web fills an empty <style> through the CSSOM. This is the hash of no text at all.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

const directives = {
  defaultSrc: "'none'",
  scriptSrc: "'self'",
  styleSrc: ["'self'", EMPTY_STYLE],
  fontSrc: "'self'",
  imgSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'blob:'],
  baseUri: "'none'",
  formAction: "'none'",
  frameAncestors: "'none'",
};

/** Serves the browser build. Any path that is not an asset is a screen of the app. */
export const officeSite: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  // TLS, and so HSTS, belong to the reverse proxy.
  await app.register(helmet, {
    hsts: false,
    contentSecurityPolicy: { useDefaults: false, directives },
  });
  await app.register(serveFiles, { root, serve: false, preCompressed: true });
  const options = { config: PUBLIC, schema: { hide: true } };

  for (const path of ['/', '/office'])
    app.get(path, options, (_request, reply) => reply.redirect('/office/'));
  app.get('/office/*', options, (_request, reply) =>
    reply.sendFile('index.html', { cacheControl: false }),
  );
  app.get<{ Params: { name: string } }>(
    '/office/assets/:name(^[\\w.-]+$)',
    options,
    ({ params }, reply) =>
      // An asset's name holds the hash of its content.
      reply.sendFile(`assets/${params.name}`, { immutable: true, maxAge: '1y' }),
  );
};
