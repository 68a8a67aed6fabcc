import type { FastifyReply, FastifyRequest } from 'fastify';
import { hongKongDate } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import {
  exportQuerySchema,
  importOptionsSchema,
  importQuerySchema,
  importReplySchema,
  MAX_IMPORT_BYTES,
  SPREADSHEET_TYPES,
  templateQuerySchema,
  type SpreadsheetFormat,
} from '../../domain/schemas/spreadsheet';
import { languageFor } from '../../locales';
import { conditionsFor } from '../cases/filters';
import type { Routes } from '../http/routes';
import { ADMIN_ONLY, writerOf } from '../http/signInCheck';
import { readUpload, uploadForm } from '../http/upload';
import { parseInput } from '../http/validation';
import { translatorFor } from '../translate';
import { casePages, countReadings, idsInListOrder, readingPages } from './export/exportRows';
import { caseSheet, readingSheet, templateSheets } from './export/sheets';
import type { OutputSheet } from './files/outputSheet';
import { writeCsv } from './files/writeCsv';
import { MAX_SHEET_ROWS, writeWorkbook } from './files/writeWorkbook';
import { confirmImport, previewImport } from './import/importCases';
import { describeImport } from './import/importReply';

const sendsFile = Object.values(SPREADSHEET_TYPES);

const languageOf = (request: FastifyRequest) => languageFor(request.headers['accept-language']);

/** A CSV holds only the first sheet. */
function sendSheets(
  reply: FastifyReply,
  name: string,
  format: SpreadsheetFormat,
  sheets: [OutputSheet, ...OutputSheet[]],
) {
  reply.header('content-disposition', `attachment; filename="${name}.${format}"`);
  return format === 'csv'
    ? reply.type(`${SPREADSHEET_TYPES.csv}; charset=utf-8`).send(writeCsv(sheets[0]))
    : reply.type(SPREADSHEET_TYPES.xlsx).send(writeWorkbook(sheets));
}

export const spreadsheetRoutes: Routes = async (app, services) => {
  const { db, now } = services;
  const nameTheLimit = (error: unknown): never => {
    const isTooLarge = error instanceof app.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? new Refusal('sheet_too_large') : error;
  };

  app.post(
    '/cases/import',
    {
      config: ADMIN_ONLY,
      schema: {
        querystring: importQuerySchema,
        form: uploadForm('options', importOptionsSchema.optional()),
        response: { 200: importReplySchema },
      },
    },
    async request => {
      const { dryRun, encoding } = request.query;
      const { file, details } = await readUpload(request, 'options', MAX_IMPORT_BYTES).catch(
        nameTheLimit,
      );
      const upload = { file, encoding, options: parseInput(importOptionsSchema, details ?? {}) };
      const result = dryRun
        ? await previewImport(db, upload)
        : await confirmImport(services, writerOf(request), upload);
      return describeImport(translatorFor(languageOf(request)), result);
    },
  );

  app.get(
    '/cases/import/template',
    { config: ADMIN_ONLY, schema: { querystring: templateQuerySchema, sendsFile } },
    (request, reply) =>
      sendSheets(
        reply,
        'tidemark-template',
        request.query.format,
        templateSheets(languageOf(request)),
      ),
  );

  app.get(
    '/cases/export',
    // Fastify would answer HEAD by making the whole file and throwing it away.
    {
      config: ADMIN_ONLY,
      exposeHeadRoute: false,
      schema: { querystring: exportQuerySchema, sendsFile },
    },
    async (request, reply) => {
      const { format, ...filter } = request.query;
      const today = hongKongDate(now());
      const conditions = conditionsFor(request.session.user, filter, today);
      if (format === 'xlsx' && (await countReadings(db, conditions)) > MAX_SHEET_ROWS) {
        throw new Refusal('too_many_readings');
      }
      const ids = await idsInListOrder(db, conditions);
      return sendSheets(reply, `tidemark-cases-${today}`, format, [
        caseSheet(languageOf(request), casePages(db, ids)),
        readingSheet(languageOf(request), readingPages(db, ids)),
      ]);
    },
  );
};
