import { randomUUID } from 'node:crypto';
import { hashPassword } from '../../server/auth/passwords';
import { startSession } from '../../server/auth/sessions';
import { clientFor, ok } from './client';
import { checkIn, inspectionDate, newCase, photoForm, seepageLocation, stamp } from './inputs';

export const PASSWORD = 'a test password';
const passwordHash = hashPassword(PASSWORD);

/** A signed-in member of staff: the user's fields, their tokens and an HTTP client. */
export async function addPerson(server, role, fields = {}) {
  const id = randomUUID();
  const user = { id, role, name: `${role} ${id.slice(0, 4)}`, email: `${id}@firm.test`, ...fields };
  await server.services.db
    .insertInto('users')
    .values({
      phone: '',
      active: true,
      mustChangePassword: false,
      createdAt: stamp(),
      passwordHash: await passwordHash,
      ...user,
    })
    .execute();
  return withNewSession(server, user);
}

export async function withNewSession(server, user) {
  const tokens = await startSession(server.services.db, user.id, server.now());
  return { ...user, ...tokens, ...clientFor(server.url, tokens.accessToken) };
}

export const openCase = async (admin, fields = {}) =>
  (await ok(admin.post('/cases', newCase(fields)))).case;

export const readCase = async (person, id) => (await ok(person.get(`/cases/${id}`))).case;

/** Adds everything that Submit asks for. */
async function completeVisit(technician, id) {
  await ok(technician.post(`/cases/${id}/checkins`, checkIn()));
  await ok(technician.post(`/cases/${id}/photos`, await photoForm()));
  await ok(technician.post(`/cases/${id}/items`, inspectionDate()));
  return (await ok(technician.post(`/cases/${id}/items`, seepageLocation()))).case;
}

/** A case brought to a status through the API. One in progress is ready to submit. */
export async function caseIn(status, admin, technician, fields = {}) {
  const assigneeId = status === 'draft' ? undefined : technician.id;
  let record = await openCase(admin, { assigneeId, ...fields });
  const path = `/cases/${record.id}`;
  if (record.status !== status) record = await completeVisit(technician, record.id);
  if (record.status !== status) record = (await ok(technician.post(`${path}/submit`, {}))).case;
  if (record.status === status) return record;
  const verdict =
    status === 'returned'
      ? admin.post(`${path}/return`, { comment: 'Add a reading' })
      : admin.post(`${path}/close`, { rev: record.rev });
  return (await ok(verdict)).case;
}
