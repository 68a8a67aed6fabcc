import { z } from 'zod';
import { mayRead } from '../../domain/access';
import { CHANGE_ROUTES } from '../../domain/changeRoutes';
import { Refusal } from '../../domain/errors';
import { MAX_PHOTO_BYTES, photoMetaSchema } from '../../domain/schemas/photo';
import { writeReplySchema } from '../../domain/schemas/replies';
import { queryJson } from '../db/queryJson';
import { idParams, type Routes } from '../http/routes';
import { writerOf } from '../http/signInCheck';
import { readUpload, uploadForm } from '../http/upload';
import { parseInput } from '../http/validation';
import { addPhoto, assertMayUpload } from './addPhoto';
import { thumbnailKeyOf } from './photoStore';

const findOwner = queryJson<{ assigneeId: string | null }>(
  'select "assigneeId" from photos join cases on cases.id = "caseId" where "objectKey" = $1',
);

export const photoRoutes: Routes = async (app, services) => {
  app.post(
    CHANGE_ROUTES.addPhoto.path,
    {
      schema: {
        params: idParams,
        form: uploadForm('meta', photoMetaSchema),
        response: { 200: writeReplySchema },
      },
    },
    async request => {
      const writer = writerOf(request);
      // Read first: a phone that is refused while still sending sees only a broken connection.
      const { file, details } = await readUpload(request, 'meta', MAX_PHOTO_BYTES);
      await assertMayUpload(services, writer, request.params.id);
      const meta = parseInput(photoMetaSchema, details ?? {});
      return addPhoto(services, writer, request.params.id, meta, file);
    },
  );

  app.get(
    '/photos/:key',
    {
      schema: {
        params: z.object({ key: z.string().regex(/^[0-9a-f]+\.jpg$/) }),
        querystring: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
        sendsFile: ['image/jpeg'],
      },
    },
    async ({ session, params: { key }, query }, reply) => {
      const owner = await findOwner(services.db, key);
      if (!owner || !mayRead(owner, session.user)) throw new Refusal('not_found');
      const bytes = await services.photoStore.get(
        query.size === 'thumb' ? thumbnailKeyOf(key) : key,
      );
      return reply.type('image/jpeg').send(bytes);
    },
  );
};
