import type { Readable } from 'node:stream';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../../domain/errors';

/** A finished report stays in memory until its last byte is sent, so slow readers count too. */
export const MAX_OPEN_DOWNLOADS = 16;

interface Download {
  type: string;
  name: string;
  /** For clients that cannot read a UTF-8 name. */
  asciiName: string;
  /** The signal fires once the reply has ended or the client has gone. */
  make(signal: AbortSignal): Promise<Buffer> | Readable;
}

function whenOver({ raw, request: { socket } }: FastifyReply, listener: () => void) {
  // A pipelined reply that never had its turn does not close. Its socket does.
  const sources = [raw, socket];
  const finish = () => {
    for (const source of sources) source.off('close', finish);
    listener();
  };
  for (const source of sources) source.on('close', finish);
}

/** Gives the function that sends a download. It refuses when too many are already open. */
export function limitDownloads(): (reply: FastifyReply, download: Download) => Promise<unknown> {
  const open = new Set<AbortController>();

  return async (reply, { type, name, asciiName, make }) => {
    if (reply.request.socket.destroyed) return reply.hijack();
    if (open.size >= MAX_OPEN_DOWNLOADS) throw new Refusal('too_many_requests');
    const controller = new AbortController();
    open.add(controller);
    whenOver(reply, () => {
      open.delete(controller);
      controller.abort();
    });

    try {
      const body = await make(controller.signal);
      return reply
        .type(type)
        .header('content-disposition', contentDisposition(name, { fallback: asciiName }))
        .send(body);
    } catch (error) {
      if (controller.signal.aborted) return reply.hijack();
      throw error;
    }
  };
}
