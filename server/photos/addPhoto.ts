import { hash } from 'node:crypto';
import { Refusal } from '../../domain/errors';
import type { PhotoFile, PhotoMeta } from '../../domain/schemas/photo';
import type { WriteReply } from '../../domain/schemas/replies';
import { assertAccess } from '../cases/caseWork';
import { changeCase } from '../cases/changeCase';
import { hasReceipt, type Writer } from '../db/receipts';
import type { Services } from '../services';
import { checkPhoto } from './checkPhoto';
import { discardUpload, postponeRemoval } from './deletedFiles';
import { thumbnailKeyOf } from './photoStore';

/** Refuses before any work is spent on the file. A replay passes, whatever has happened since. */
export async function assertMayUpload({ db }: Services, writer: Writer, caseId: string) {
  const standing = await db
    .selectFrom('cases')
    .select(['assigneeId', 'pastAssigneeIds', 'status'])
    .where('id', '=', caseId)
    .executeTakeFirst();
  try {
    assertAccess(standing, 'addPhoto', writer.actor);
  } catch (refusal) {
    if (!(await hasReceipt(db, writer, `addPhoto ${caseId}`))) throw refusal;
  }
}

/** The files are stored first, so that no record ever points at nothing. */
export async function addPhoto(
  services: Services,
  writer: Writer,
  caseId: string,
  meta: PhotoMeta,
  upload: Buffer,
): Promise<WriteReply> {
  const { bytes, thumbnail, width, height } = await checkPhoto(upload);
  const sha256 = hash('sha256', bytes);
  // A resend lands on the same key, and different bytes can never replace a stored photo.
  const objectKey = `${hash('sha256', `${caseId} ${meta.id} ${sha256}`).slice(0, 40)}.jpg`;
  await postponeRemoval(services, objectKey);
  await services.photoStore.put({ [objectKey]: bytes, [thumbnailKeyOf(objectKey)]: thumbnail });

  const file: PhotoFile = { objectKey, sha256, width, height, uploadState: 'done' };
  const payload = { ...meta, file };
  try {
    const reply = await changeCase(services, writer, caseId, { op: 'addPhoto', payload });
    const recorded = reply.case?.photos.find(photo => photo.id === meta.id);
    if (recorded?.objectKey !== objectKey) await discardUpload(services, objectKey);
    return { ...reply, objectKey: recorded?.objectKey ?? objectKey };
  } catch (error) {
    if (error instanceof Refusal) await discardUpload(services, objectKey);
    throw error;
  }
}
