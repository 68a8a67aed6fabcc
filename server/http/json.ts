import type { FastifyInstance, FastifyReply, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../domain/errors';

export const MAX_JSON_BYTES = 1024 * 1024;
export const MAX_JSON_DEPTH = 20;

export const isTooDeep = (value: unknown, levelsLeft = MAX_JSON_DEPTH): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levelsLeft === 0 || Object.values(value).some(inner => isTooDeep(inner, levelsLeft - 1)));

export function acceptJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Many clients name this type on every POST, with or without a body.
      if (body === '') return done(null, undefined);
      void parse(request, body, (error, value) =>
        done(error ?? (isTooDeep(value) ? new Refusal('invalid_input') : null), value),
      );
    },
  );
}

/** Checks a reply against its schema, which also drops any field that is not the API's. */
export const serializeWithZod: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return reply => JSON.stringify(compiled.parse(reply));
};

/** Sends an object whose fields are JSON already, so that what the database wrote is not parsed. */
export function sendJsonFields(reply: FastifyReply, fields: Record<string, string>): FastifyReply {
  const members = Object.entries(fields).map(([name, json]) => `"${name}":${json}`);
  return reply.type('application/json; charset=utf-8').send(`{${members.join()}}`);
}
