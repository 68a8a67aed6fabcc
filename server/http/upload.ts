import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../domain/errors';
import { problem } from '../../domain/problems';
import { parseJsonField } from './validation';

interface Upload {
  file: Buffer;
  /** The JSON part, or undefined when there was none. */
  details: unknown;
}

async function readParts(request: FastifyRequest, fileSize: number) {
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: { fileSize, parts: 4 } })) {
      parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    // The form parser reports a malformed body with no status, which would read as our fault.
    throw error instanceof Error && 'statusCode' in error ? error : new Refusal('invalid_input');
  }
  return parts;
}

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
  const json = parts.get(jsonPart);
  const isUnparsed = typeof json === 'string' || Buffer.isBuffer(json);
  return { file, details: isUnparsed ? parseJsonField(jsonPart, json.toString()) : json };
}
