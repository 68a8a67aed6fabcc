import {
  newStaffReplySchema,
  staffListReplySchema,
  temporaryPasswordReplySchema,
  userReplySchema,
} from '../../domain/schemas/replies';
import { newStaffSchema, staffEditSchema } from '../../domain/schemas/user';
import { claimReceipt } from '../db/receipts';
import { idParams, type Routes } from '../http/routes';
import { ADMIN_ONLY, writerOf } from '../http/signInCheck';
import { OFFICE } from '../sync/changeFeed';
import { createAccount, editAccount, listStaff, readStaffMember, resetPassword } from './accounts';

export const userRoutes: Routes = async (app, { db, feed, now }) => {
  app.get(
    '/users',
    { config: ADMIN_ONLY, schema: { response: { 200: staffListReplySchema } } },
    async () => ({ users: await listStaff(db) }),
  );

  app.post(
    '/users',
    {
      config: ADMIN_ONLY,
      schema: { body: newStaffSchema, response: { 200: newStaffReplySchema } },
    },
    async request => {
      const staff = request.body;
      const reply = await db.transaction().execute(async trx => {
        const isNew = await claimReceipt(trx, writerOf(request), `createUser ${staff.id}`);
        if (isNew) return createAccount(trx, staff, now());
        return { user: await readStaffMember(trx, staff.id), temporaryPassword: null };
      });
      feed.announce([OFFICE]);
      return reply;
    },
  );

  app.patch(
    '/users/:id',
    {
      config: ADMIN_ONLY,
      schema: { params: idParams, body: staffEditSchema, response: { 200: userReplySchema } },
    },
    async request => {
      const { id } = request.params;
      const writer = writerOf(request);
      const user = await db.transaction().execute(async trx => {
        const isNew = await claimReceipt(trx, writer, `editUser ${id}`);
        if (isNew) return editAccount(trx, writer.actor, id, request.body, now());
        return readStaffMember(trx, id);
      });
      feed.announce([OFFICE, id]);
      return { user };
    },
  );

  app.post(
    '/users/:id/password-reset',
    {
      config: ADMIN_ONLY,
      schema: { params: idParams, response: { 200: temporaryPasswordReplySchema } },
    },
    async request => {
      const { id } = request.params;
      const temporaryPassword = await db.transaction().execute(async trx => {
        const isNew = await claimReceipt(trx, writerOf(request), `resetPassword ${id}`);
        return isNew ? resetPassword(trx, id, now()) : null;
      });
      feed.announce([OFFICE, id]);
      return { temporaryPassword };
    },
  );
};
