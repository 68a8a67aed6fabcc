import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUS, Refusal, type ErrorCode, type ErrorReply } from '../../domain/errors';
import { describeProblem, languageFor, type Language } from '../../locales';
import { Outage } from '../outage';
import { translatorFor } from '../translate';

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  406: 'unsupported_type',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_requests',
};

export function describeRefusal({ code, details }: Refusal, language: Language): ErrorReply {
  const t = translatorFor(language);
  const fields =
    details.fields &&
    Object.fromEntries(
      Object.entries(details.fields).map(([field, fault]) => [field, describeProblem(t, fault)]),
    );
  return { code, message: t(`errors.${code}`), ...details, fields };
}

function toRefusal(error: FastifyError | Refusal) {
  if (error instanceof Refusal) return error;
  if (error instanceof Outage) return new Refusal('unavailable');
  const status = error.statusCode ?? 500;
  return new Refusal(CODE_BY_STATUS[status] ?? (status < 500 ? 'invalid_input' : 'server_error'));
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error);
  const status = ERROR_STATUS[refusal.code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  void reply
    .status(status)
    .send(describeRefusal(refusal, languageFor(request.headers['accept-language'])));
}
