import { randomUUID } from 'node:crypto';
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import pg from 'pg';
import pino from 'pino';
import { Outage } from '../outage';
import { idParams } from './routes';

const anyParams = idParams.partial();

/** The route's pattern stands for the URL, whose query can hold a name or a phone number. */
const describeRequest = (request: FastifyRequest) => ({
  method: request.method,
  route: request.routeOptions.url,
  id: anyParams.safeParse(request.params).data?.id,
  userId: request.session?.user.id,
  address: request.ip,
});

/** A message can quote the value that caused it, so an error is told by its kind and place. */
function describeError(error: Error & { code?: string }) {
  const { message, code, stack = '' } = error;
  return {
    type: error.constructor.name,
    code,
    message: error instanceof Outage ? message : '',
    ...(error instanceof pg.DatabaseError && {
      table: error.table,
      column: error.column,
      constraint: error.constraint,
    }),
    stack: (stack.replace(message, '').match(/^ +at .*/gm) ?? []).join('\n'),
  };
}

/** One line a request, in place of Fastify's own lines that quote the URL. */
class RequestLog extends LogController {
  override requestCompleted(
    err: Error | null | undefined,
    req: FastifyRequest,
    reply: FastifyReply,
  ) {
    const line = { req, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (err) req.log.error({ ...line, err }, 'reply failed');
    else req.log.info(line, 'request');
  }

  override replyAlreadySent(_error: unknown, req: FastifyRequest) {
    req.log.warn({ req }, 'replied twice');
  }

  override headersAlreadySent(error: unknown, req: FastifyRequest) {
    this.replyAlreadySent(error, req);
  }
}

// A write for each line would be a system call for each request. pino flushes the rest on exit.
const stream = pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });

export const loggingAt = (level: string) => ({
  logger: { level, stream, serializers: { req: describeRequest, err: describeError } },
  logController: new RequestLog({ disableRequestLogging: true }),
  // Fastify's own counter would repeat across processes and restarts.
  genReqId: () => randomUUID(),
});
