import pLimit from 'p-limit';
import { sendDueReminders } from '../../server/notifications/sweep';
import { clientFor } from '../support/client';
import { addPerson, PASSWORD } from '../support/firm';
import { createMemoryServer } from '.';
import { holdingPolls } from './sync';

/** A member of staff whose requests go through `send`, in the shape that `addPerson` gives. */
function personOn(send, user) {
  const authorization = `Bearer ${user.accessToken}`;
  const verb = method => (path, body?, headers?) =>
    send(method, path, body, { authorization, ...headers });
  return {
    ...user,
    get: verb('GET'),
    post: verb('POST'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export function memoryBackend(clock) {
  const server = createMemoryServer(clock);
  const hire = async (role, fields?) =>
    personOn(server.send, server.addUser({ role, password: PASSWORD, ...fields }));
  return { ...server, hire };
}

export const realBackend = (server, send = clientFor(server.url).send) => ({
  send,
  hire: async (role, fields?) => personOn(send, await addPerson(server, role, fields)),
  sweep: () => sendDueReminders(server.services),
});

/** Requests take turns and no time, and polls are held here, so that a run can be repeated. */
export function realBackendInControlledTime(server, time) {
  const inTurn = pLimit(1);
  const ask = (...request) => {
    server.setTime(time.now());
    return clientFor(server.url).send(...request);
  };
  server.setTime(time.now());
  const send = (...request) => time.standStillFor(inTurn(ask, ...request));
  const backend = realBackend(server, holdingPolls(send, time));
  return { ...backend, hire: role => time.standStillFor(backend.hire(role)) };
}
