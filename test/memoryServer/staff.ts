import { randomUUID } from 'node:crypto';
import { Refusal } from '../../domain/errors';
import { newStaffSchema, staffEditSchema, userSchema } from '../../domain/schemas/user';
import { assertStaffEditAllowed } from '../../domain/staff';
import { addUser, assertAdmin, endSessionsOf } from './accounts';

export function staffRoutes(services) {
  const { tables, once } = services;
  const staff = () =>
    [...tables.users.values()].map(user => {
      const open = [...tables.cases.values()].filter(
        record => record.assigneeId === user.id && record.status !== 'closed',
      );
      return { ...userSchema.parse(user), openCases: open.length };
    });
  const userReply = id => ({ user: userSchema.parse(tables.users.get(id)) });

  return {
    'GET /users'({ user }) {
      assertAdmin(user);
      return { users: staff() };
    },

    'POST /users'(request) {
      assertAdmin(request.user);
      const fields = newStaffSchema.parse(request.body);
      const created = once(request, `createUser ${fields.id}`, () => {
        if (staff().some(user => user.email === fields.email)) throw new Refusal('email_taken');
        return addUser(services, { ...fields, password: randomUUID(), mustChangePassword: true });
      });
      return { ...userReply(fields.id), temporaryPassword: created?.password ?? null };
    },

    'PATCH /users/:id'({ user: actor, params: { id }, body }) {
      assertAdmin(actor);
      const [target, edit] = [staff().find(user => user.id === id), staffEditSchema.parse(body)];
      if (!target) throw new Refusal('not_found');
      const otherAdmins = staff().filter(
        user => user.id !== id && user.role === 'admin' && user.active,
      );
      assertStaffEditAllowed(target, edit, actor, otherAdmins.length);
      Object.assign(tables.users.get(id), edit);
      if (edit.active === false) endSessionsOf(tables, id);
      return userReply(id);
    },
  };
}
