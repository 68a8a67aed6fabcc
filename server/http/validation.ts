import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../domain/errors';
import { problem, problemsByField } from '../../domain/problems';

const refusalFor = (error: z.ZodError) =>
  new Refusal('invalid_input', { fields: problemsByField(error) });

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalFor(result.error);
  return result.data;
}

/** For JSON that arrives inside a form part or a cursor. */
export function parseJsonField(field: string, json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal('invalid_input', { fields: { [field]: problem('invalid') } });
  }
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
  const compiled = z.compile(schema);
  return input => {
    const result = compiled.safeParse(input ?? {});
    if (result.success) return { value: result.data };
    // A malformed id in the path names nothing, like any other unknown id.
    return { error: httpPart === 'params' ? new Refusal('not_found') : refusalFor(result.error) };
  };
};
