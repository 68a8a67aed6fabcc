import { randomUUID } from 'node:crypto';
import { ZodError } from 'zod';
import { ERROR_STATUS, Refusal } from '../../domain/errors';
import { problemsByField } from '../../domain/problems';
import { describeRefusal } from '../../server/http/errorReplies';
import { never } from '../support/time';
import { accountRoutes, addUser, publicRoutes, sessionFor } from './accounts';
import { alertRoutes, raiseReminders } from './alerts';
import { caseRoutes } from './cases';
import { staffRoutes } from './staff';
import { holdingPolls, syncRoutes } from './sync';

const BEFORE_PASSWORD_CHANGE = ['POST /auth/password', 'POST /auth/logout'];

export const replyOf = (status, type, body) => ({
  status,
  headers: new Map([['content-type', type]]),
  body,
});

export const refusalReply = refusal =>
  replyOf(ERROR_STATUS[refusal.code], 'application/json', describeRefusal(refusal, 'en'));

/** The API without a database or a socket. `send` answers as `clientFor(url).send` does. */
export function createMemoryServer(clock) {
  const tables = {
    epoch: randomUUID(),
    users: new Map(),
    tokens: new Map(),
    cases: new Map(),
    assignments: new Set(),
    receipts: new Map(),
    files: new Map(),
    alerts: new Map(),
  };
  let isStalled = false;

  /** Gives undefined for a replay. A refusal leaves no receipt. */
  function once({ user, key = randomUUID() }, operation, act) {
    const receipt = tables.receipts.get(`${user.id} ${key}`);
    if (receipt === operation) return undefined;
    if (receipt) throw new Refusal('key_reused');
    const reply = act();
    tables.receipts.set(`${user.id} ${key}`, operation);
    return reply;
  }

  const services = { tables, clock, once };
  const open = { ...publicRoutes(services), 'GET /health': () => ({ epoch: tables.epoch }) };
  const guarded = [accountRoutes, staffRoutes, caseRoutes, alertRoutes, syncRoutes];
  const routes = [open, ...guarded.map(routesOf => routesOf(services))]
    .flatMap(Object.entries)
    .map(([name, handle]) => {
      const pattern = new RegExp(`^${name.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      return { name, pattern, handle };
    });

  function answer(method, url, body, headers) {
    const [path, search] = `${method} ${url}`.split('?');
    const route = routes.find(({ pattern }) => pattern.test(path));
    if (!route) throw new Refusal('not_found');
    if (route.name in open) return route.handle({ body });
    const caller = sessionFor(services, 'access', headers.authorization?.replace('Bearer ', ''));
    if (caller.user.mustChangePassword && !BEFORE_PASSWORD_CHANGE.includes(route.name)) {
      throw new Refusal('password_change_required');
    }
    const query = Object.fromEntries(new URLSearchParams(search));
    const params = route.pattern.exec(path).groups;
    return route.handle({ ...caller, params, query, body, key: headers['idempotency-key'] });
  }

  async function send(method, url, body, headers = {}) {
    try {
      const reply = await answer(method, url, body, headers);
      if (isStalled) await never();
      const type = Buffer.isBuffer(reply) ? 'image/jpeg' : 'application/json';
      return replyOf(reply ? 200 : 204, type, reply ?? Buffer.alloc(0));
    } catch (error) {
      if (error instanceof Refusal) return refusalReply(error);
      if (!(error instanceof ZodError)) throw error;
      for (const { path } of error.issues) if (path[0] === 'payload') path.shift();
      return refusalReply(new Refusal('invalid_input', { fields: problemsByField(error) }));
    }
  }

  return {
    send: holdingPolls(send, clock),
    addUser: fields => addUser(services, fields),
    sweep: () => raiseReminders(services),
    /** The timeout case: requests take effect but are never answered. */
    stall: (stalls = true) => void (isStalled = stalls),
    /** Returns the function that restores this backup. */
    backUp() {
      const backup = structuredClone(tables);
      return () => void Object.assign(tables, backup, { epoch: randomUUID() });
    },
  };
}
