import type { FastifyInstance } from 'fastify';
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
