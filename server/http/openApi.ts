import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorReplySchema } from '../../domain/errors';
import { version } from '../../package.json';
import { keyHeader, PUBLIC } from './signInCheck';

declare module 'fastify' {
  interface FastifySchema {
    /** The parts of a multipart body, which the route reads itself. See `uploadForm`. */
    form?: z.ZodType;
    /** The media types of a reply that is a file. */
    sendsFile?: string[];
  }
}

const fileReply = (mediaTypes: string[]) => ({
  description: 'The file',
  content: Object.fromEntries(mediaTypes.map(type => [type, { schema: z.file() }])),
});

/** Adds what hooks and handlers know about a route to what its schemas say. */
const describeRoute: SwaggerTransform = input => {
  const { form, sendsFile, ...schema } = input.schema ?? {};
  const { method, config } = input.route;
  const isPublic = config?.access === 'public';
  return jsonSchemaTransform({
    ...input,
    schema: {
      ...(isPublic && { security: [] }),
      ...(config?.access === 'admin' && { description: 'For administrators.' }),
      ...(!isPublic && method !== 'GET' && { headers: keyHeader }),
      ...(form && { consumes: ['multipart/form-data'], body: form }),
      ...schema,
      response: {
        ...(schema.response ?? { 200: fileReply(sendsFile ?? ['*/*']) }),
        default: errorReplySchema.describe('A refusal or a failure'),
      },
    },
  });
};

/** Describes every route that is registered after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tidemark', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: describeRoute,
  });
  const schema = { sendsFile: ['application/json'] };
  app.get('/openapi.json', { config: PUBLIC, schema }, async () => app.swagger());
}
