import fc from 'fast-check';
import { expect, test } from 'vitest';
import { caseIn } from '../support/firm';
import * as input from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...['', '\u0000', '\ud800', '𨋢'.repeat(500), "'; drop table cases; --", '__proto__'],
    ...['0000-01-01', '2027-02-29', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
    ...[1e308, -1e308, 5e-324, 2 ** 31, 2 ** 53, 0.5, null, undefined],
  ),
);

const updatedAt = input.stamp();
const everyCaseField = { reference: '', contactPhone: '', requiredItems: 3, nextVisitAt: null };
const staff = { name: 'A', email: 'a@firm.test', phone: '', role: 'technician', active: true };
const listQuery = { status: '', q: '', assigneeId: '', limit: '', cursor: '', view: '', sort: '' };
const fix = { locationStatus: 'recorded', lat: 1, lng: 1, accuracyM: 1, fixAgeS: 1 };

test.each([
  ['nobody', 'POST', '/auth/login', () => ({ email: 'a@firm.test', password: 'x' })],
  ['nobody', 'POST', '/auth/refresh', () => ({ refreshToken: 'x' })],
  ['tech', 'POST', '/auth/password', () => ({ newPassword: '12345678', currentPassword: 'x' })],
  ['tech', 'PUT', '/auth/push-token', () => ({ pushToken: 'x' })],
  ['admin', 'POST', '/users', () => ({ ...staff, id: crypto.randomUUID() })],
  ['admin', 'PATCH', '/users/USER', () => ({ ...staff, email: 'b@firm.test' })],
  ['admin', 'GET', '/cases', () => listQuery],
  ['admin', 'POST', '/cases', () => input.newCase({ ...everyCaseField, assigneeId: null })],
  ['admin', 'PATCH', 'CASE', () => input.newCase(everyCaseField)],
  ['admin', 'POST', 'CASE/assign', () => ({ assigneeId: null })],
  ['admin', 'POST', 'CASE/return', () => ({ comment: '' })],
  ['admin', 'POST', 'CASE/close', () => ({ rev: 0 })],
  ['admin', 'POST', 'CASE/cancel', () => ({ reason: '' })],
  ['tech', 'POST', 'CASE/checkins', () => input.checkIn(fix)],
  ['tech', 'POST', 'CASE/items', () => input.reading({ note: '', recordedAt: updatedAt })],
  ['tech', 'POST', 'CASE/items', input.inspectionDate],
  ['tech', 'DELETE', 'CASE/items/PHOTO', () => ({ updatedAt })],
  ['tech', 'UPLOAD', 'CASE/photos', () => input.photoMeta({ itemId: null, caption: '' })],
  ['tech', 'PATCH', 'CASE/photos/PHOTO', () => ({ annotations: [], caption: '', updatedAt })],
  ['tech', 'POST', 'CASE/notes', input.note],
  ['tech', 'POST', 'CASE/findings', () => ({ findings: '', updatedAt })],
  ['tech', 'POST', 'CASE/signoff', input.signOff],
  ['tech', 'GET', '/notifications', () => ({ limit: '', cursor: '', unread: '' })],
  ['tech', 'POST', '/notifications/read', () => ({ ids: [] })],
  ['tech', 'POST', '/sync/cases', () => ({ ids: [] })],
])('no input from %s to %s %s gives a 5xx', async (who, method, route, validInput) => {
  const record = await caseIn('submitted', firm.admin, firm.tech);
  const path = route
    .replace('CASE', `/cases/${record.id}`)
    .replace('PHOTO', record.photos[0].id)
    .replace('USER', firm.other.id);
  const send = async fields => {
    if (method === 'UPLOAD') return firm[who].post(path, await input.photoForm(fields));
    if (!['GET', 'DELETE'].includes(method)) return firm[who].send(method, path, fields);
    return firm[who].send(method, `${path}?${new URLSearchParams(fields)}`);
  };
  const field = fc.constantFrom(...Object.keys(validInput()));
  await fc.assert(
    fc.asyncProperty(field, awkward, async (name, value) => {
      expect((await send({ ...validInput(), [name]: value })).status).toBeLessThan(500);
    }),
    { seed: 7, numRuns: 60 },
  );
});
