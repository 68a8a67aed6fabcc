import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../domain/errors';
import { problem } from '../../domain/problems';
import { isTooDeep, MAX_JSON_BYTES } from './json';
import { parseJsonField } from './validation';

interface Upload {
  file: Buffer;
  /** The JSON part, or undefined when there was none. */
  details: unknown;
}

async function readParts(request: FastifyRequest, fileSize: number) {
  const parts = new Map<string, unknown>();
  const limits = { fileSize, fieldSize: MAX_JSON_BYTES + 1, parts: 4 };
  try {
    for await (const part of request.parts({ limits })) {
      parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // The form parser reports a malformed body with no status, which would read as our fault.
    throw error instanceof Error && 'statusCode' in error ? error : new Refusal('invalid_input');
  }
  return parts;
}

function readDetails(name: string, part: unknown) {
  const isUnparsed = typeof part === 'string' || Buffer.isBuffer(part);
  if (isUnparsed && Buffer.byteLength(part) > MAX_JSON_BYTES) throw new Refusal('too_large');
  const details = isUnparsed ? parseJsonField(name, part.toString()) : part;
  if (isTooDeep(details)) throw new Refusal('invalid_input');
  return details;
}

/** For a route's `schema.form`: describes the body that `readUpload` reads. */
export const uploadForm = (jsonPart: string, details: z.ZodType): z.ZodType =>
  z.object({ [jsonPart]: details, file: z.file() });

/** Reads the whole of a multipart body that holds one JSON part and one part named `file`. */
export async function readUpload(
  request: FastifyRequest,
  jsonPart: string,
  maxBytes: number,
): Promise<Upload> {
  const parts = await readParts(request, maxBytes);
  const file = parts.get('file');
  if (!Buffer.isBuffer(file)) {
    throw new Refusal('invalid_input', { fields: { file: problem('required') } });
  }
  return { file, details: readDetails(jsonPart, parts.get(jsonPart)) };
}
