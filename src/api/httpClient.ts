import { MINUTE } from '../../domain/dates';
import { refreshReplySchema } from '../../domain/schemas/replies';
import type { Tokens } from './auth/tokens';
import { AccessFailure, exchange, type Call, type Link, type ReplyShape } from './exchange';
import { asFailure, Failure, localFailure } from './failure';

export interface HttpClient {
  request<Reply>(call: Call, shape: ReplyShape<Reply>): Promise<Reply>;
  /** Aborts what is in flight and refuses everything after. */
  close(): void;
}

interface Observer {
  onSessionEnd(code: string): void;
  onReachability(isReachable: boolean): void;
}

// A request this old has been suspended with the app, while even its new token may have expired.
const SUSPENDED_AFTER = 30 * MINUTE;

const isExpiry = (error: unknown) =>
  error instanceof AccessFailure && error.code === 'session_expired';

/** One signed-in user's requests. An expired token is refreshed once, for all who met it. */
export function createHttpClient(link: Link, tokens: Tokens, observer: Observer): HttpClient {
  const inFlight = new Set<AbortController>();
  let refreshing: Promise<string> | undefined;
  const lifetime = new AbortController();
  const { signal: closed } = lifetime;

  async function refresh() {
    const refreshToken = await tokens.get('refresh');
    if (!refreshToken) throw new AccessFailure({ code: 'session_expired', message: '' });
    const call: Call = { method: 'POST', url: '/auth/refresh', data: { refreshToken } };
    const { accessToken } = await exchange(link, { ...call, signal: closed }, refreshReplySchema);
    // If the Keychain refuses it, the token still serves from memory.
    await tokens.set('access', accessToken).catch(() => undefined);
    return accessToken;
  }

  async function tokenOtherThan(expired: string | null) {
    const current = await tokens.get('access');
    if (current !== null && current !== expired) return current;
    return (refreshing ??= refresh().finally(() => (refreshing = undefined)));
  }

  async function send<Reply>(call: Call, shape: ReplyShape<Reply>) {
    const token = await tokenOtherThan(null);
    try {
      return await exchange(link, call, shape, token);
    } catch (error) {
      if (!isExpiry(error)) throw error;
      return exchange(link, call, shape, await tokenOtherThan(token));
    }
  }

  return {
    async request(call, shape) {
      if (closed.aborted || call.signal?.aborted) throw localFailure('unreachable');
      const startedAt = link.device.clock.now();
      const controller = new AbortController();
      const abort = () => controller.abort();
      inFlight.add(controller);
      call.signal?.addEventListener('abort', abort);
      try {
        const reply = await send({ ...call, signal: controller.signal }, shape);
        if (closed.aborted) throw localFailure('unreachable');
        observer.onReachability(true);
        return reply;
      } catch (error) {
        const wasSuspended = link.device.clock.now() - startedAt > SUSPENDED_AFTER;
        if (controller.signal.aborted || (wasSuspended && isExpiry(error))) {
          throw localFailure('unreachable');
        }
        // Any other error, such as a locked Keychain's, says nothing about the server.
        if (error instanceof Failure) {
          observer.onReachability(!['unreachable', 'unavailable'].includes(error.code));
        }
        if (error instanceof AccessFailure) observer.onSessionEnd(error.code);
        throw asFailure(error);
      } finally {
        inFlight.delete(controller);
        call.signal?.removeEventListener('abort', abort);
      }
    },
    close() {
      lifetime.abort();
      for (const controller of inFlight) controller.abort();
    },
  };
}
