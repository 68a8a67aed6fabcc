import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../../domain/dates';
import type { Settings } from '../config';
import { reasonFor } from '../outage';
import { SetupError } from '../setupError';

const LONGEST_DRAIN = 30 * SECOND;
const DRAIN_CHECK_MS = 50;

interface Listening {
  url: string;
  /** Takes no more connections, and resolves once the requests under way have their replies. */
  drain(): Promise<void>;
}

export async function listen(app: FastifyInstance, { HOST, PORT }: Settings): Promise<Listening> {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  // Node closes idle connections only once, and never one that has yet to send a request.
  function closeUnused() {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  async function drain() {
    const checks = setInterval(closeUnused, DRAIN_CHECK_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_DRAIN);
    await app.close();
    clearInterval(checks);
    clearTimeout(deadline);
  }

  try {
    return { url: await app.listen({ host: HOST, port: PORT }), drain };
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw new SetupError(
      `Cannot listen on ${HOST}:${PORT}: ${reasonFor(error)}. Change HOST or PORT.`,
    );
  }
}
