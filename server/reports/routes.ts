import pLimit from 'p-limit';
import { z } from 'zod';
import { requiredOr } from '../../domain/schemas/fields';
import { LANGUAGES } from '../../locales';
import { readCase } from '../cases/readCase';
import { readLetterhead } from '../company/details';
import { idParams, type Routes } from '../http/routes';
import { translatorFor } from '../translate';
import { streamArchive } from './archive/streamArchive';
import { limitDownloads } from './downloads';
import { shrinkPhotos } from './pdf/printPhotos';
import { writeReport } from './pdf/writeReport';
import { numberPhotos } from './photoIndex';

// One report's photos already fill the worker threads. A second keeps a short one from waiting.
const REPORTS_AT_ONCE = 2;

const PDF = 'application/pdf';
const ZIP = 'application/zip';

const sending = (mediaType: string) => ({
  // A HEAD request would do all of the work and then drop it.
  exposeHeadRoute: false,
  schema: {
    params: idParams,
    querystring: z.object({ lang: z.enum(LANGUAGES, requiredOr('invalid')).default('en') }),
    sendsFile: [mediaType],
  },
});

export const reportRoutes: Routes = async (app, { db, photoStore, now }) => {
  const sendDownload = limitDownloads();
  const inTurn = pLimit(REPORTS_AT_ONCE);

  app.get('/cases/:id/report.pdf', sending(PDF), async ({ session, params, query }, reply) => {
    const record = await readCase(db, session.user, params.id);
    const letterhead = await readLetterhead(db);
    const t = translatorFor(query.lang);
    return sendDownload(reply, {
      type: PDF,
      name: `${record.caseNo} ${t('pdf.title')}.pdf`,
      asciiName: `${record.caseNo}.pdf`,
      make: signal =>
        inTurn(() => {
          signal.throwIfAborted();
          const photos = shrinkPhotos(photoStore, numberPhotos(record), signal);
          const report = { record, letterhead, photos, language: query.lang, t, madeAt: now() };
          return writeReport(report, signal);
        }),
    });
  });

  app.get('/cases/:id/photos.zip', sending(ZIP), async ({ session, params, query }, reply) => {
    const record = await readCase(db, session.user, params.id);
    const t = translatorFor(query.lang);
    return sendDownload(reply, {
      type: ZIP,
      name: `${record.caseNo} ${t('pdf.photos.title')}.zip`,
      asciiName: `${record.caseNo}.zip`,
      make: signal =>
        streamArchive(photoStore, record, t, signal).on('error', err => {
          // By now the status is sent, so the error handler never hears of it.
          if (!signal.aborted) reply.log.error({ err }, 'archive broke off');
        }),
    });
  });
};
