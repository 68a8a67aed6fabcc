import { describe, expect, onTestFinished, test } from 'vitest';
import { MAX_JSON_BYTES, MAX_JSON_DEPTH } from '../../server/http/json';
import { startServer } from '../../server/startServer';
import { clientFor } from '../support/client';
import { caseIn } from '../support/firm';
import { note, photoForm, photoMeta } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const nested = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

test.each([
  ['as deep as allowed', nested(MAX_JSON_DEPTH - 1), 200],
  ['too deep', nested(MAX_JSON_DEPTH), 400],
  ['nearly too large', 'x'.repeat(MAX_JSON_BYTES - 500), 200],
  ['too large', 'x'.repeat(MAX_JSON_BYTES), 413],
])('JSON that is %s, as a body and as part of a form', async (_name, extra, status) => {
  const path = `/cases/${(await caseIn('assigned', firm.admin, firm.tech)).id}`;
  const asBody = await firm.tech.post(`${path}/notes`, note({ extra }));
  const inForm = await firm.tech.post(`${path}/photos`, await photoForm(photoMeta({ extra })));
  expect([asBody.status, inForm.status]).toEqual([status, status]);
});

test('a POST may name JSON and send no body', async () => {
  const { id } = await caseIn('in_progress', firm.admin, firm.tech);
  const post = path => firm.tech.post(path, undefined, { 'content-type': 'application/json' });
  expect((await post(`/cases/${id}/notes`)).body.fields).toHaveProperty('id');
  expect((await post(`/cases/${id}/submit`)).body.case.status).toBe('submitted');
  expect((await post('/auth/logout')).status).toBe(204);
});

describe('request rate', () => {
  async function clientOfServerWith(settings) {
    const server = await startServer(
      { ...firm.server.settings, ...settings },
      { logLevel: 'error' },
    );
    onTestFinished(server.stop);
    return clientFor(server.url);
  }

  async function statusesFor(client, forwardedFor) {
    const statuses = [];
    for (const addresses of forwardedFor) {
      statuses.push((await client.get('/health', { 'x-forwarded-for': addresses })).status);
    }
    return statuses;
  }

  test.each([[undefined], [['127.0.0.9']]])(
    'a client cannot forge its address when the trusted proxies are %j',
    async TRUSTED_PROXIES => {
      const client = await clientOfServerWith({ REQUESTS_PER_MINUTE: 1, TRUSTED_PROXIES });
      expect(await statusesFor(client, ['127.1.0.1', '127.1.0.2'])).toEqual([200, 429]);
    },
  );

  test('behind a trusted proxy, each client counts under the address that the proxy saw', async () => {
    const client = await clientOfServerWith({
      REQUESTS_PER_MINUTE: 1,
      TRUSTED_PROXIES: ['127.0.0.1'],
    });
    const forged = '127.1.0.3, 127.1.0.1';
    expect(await statusesFor(client, ['127.1.0.1', '127.1.0.2', forged])).toEqual([200, 200, 429]);
  });

  test('sign-ins have a limit of their own, whose refusal says when to return', async () => {
    const client = await clientOfServerWith({ SIGN_INS_PER_MINUTE: 1 });
    const guess = email => client.post('/auth/login', { email, password: 'wrong' });
    expect((await guess('a@firm.test')).status).toBe(401);
    const refused = await guess('b@firm.test');
    expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
    expect(refused.headers.get('retry-after')).toMatch(/^\d+$/);
    expect((await client.get('/health')).status).toBe(200);
  });
});
