import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../domain/errors';
import {
  companyFieldsSchema,
  companyReplySchema,
  MAX_LOGO_BYTES,
} from '../../domain/schemas/company';
import type { Routes } from '../http/routes';
import { ADMIN_ONLY, writerOf } from '../http/signInCheck';
import { readUpload } from '../http/upload';
import { OFFICE } from '../sync/changeFeed';
import { checkLogo } from './checkLogo';
import { changeCompany, readCompany, readLetterhead, type Letterhead } from './details';

const form = z.object({ file: z.file() });
const response = { 200: companyReplySchema };

export const companyRoutes: Routes = async (app, { db, feed }) => {
  async function save(request: FastifyRequest, operation: string, change: Partial<Letterhead>) {
    const company = await changeCompany(db, writerOf(request), operation, change);
    feed.announce([OFFICE]);
    return { company };
  }

  app.get('/company', { schema: { response } }, async () => ({ company: await readCompany(db) }));

  app.put(
    '/company',
    { config: ADMIN_ONLY, schema: { body: companyFieldsSchema, response } },
    request => save(request, 'editCompany', request.body),
  );

  app.get('/company/logo', { schema: { sendsFile: ['image/png'] } }, async (_request, reply) => {
    const { logo } = await readLetterhead(db);
    if (!logo) throw new Refusal('not_found');
    return reply.type('image/png').send(logo);
  });

  app.post('/company/logo', { config: ADMIN_ONLY, schema: { form, response } }, async request => {
    const logo = await checkLogo((await readUpload(request, 'meta', MAX_LOGO_BYTES)).file);
    return save(request, 'setLogo', { logo, logoKey: `${hash('sha256', logo).slice(0, 40)}.png` });
  });

  app.delete('/company/logo', { config: ADMIN_ONLY, schema: { response } }, request =>
    save(request, 'removeLogo', { logo: null, logoKey: null }),
  );
};
