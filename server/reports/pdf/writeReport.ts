import { once } from 'node:events';
import PDFDocument from 'pdfkit';
import { paragraphs, section } from './blocks';
import { moistureCharts } from './chart';
import type { Doc } from './draw';
import { giveWay, paginate, type Block } from './flow';
import { letterheadOf } from './letterhead';
import { openingOf } from './opening';
import { drawPageFrame } from './pageFrame';
import { photoRows } from './photos';
import { readingRemarks, readingTables } from './readings';
import { companyNamesOf, type Report } from './report';
import { signatureOf } from './signature';
import { locationsTable, visitsTable } from './siteTables';

function* contentOf(report: Report, letterhead: Block[]) {
  const { record, t } = report;
  yield* letterhead;
  yield* openingOf(report);
  yield* section(t('pdf.visits'), visitsTable(report));
  yield* section(t('pdf.locations'), locationsTable(report));
  yield* section(t('pdf.findings'), paragraphs(record.findings));
  yield* section(t('pdf.recommendations'), paragraphs(record.recommendations));
  yield* section(t('pdf.readings.title'), readingTables(report));
  yield* section(t('pdf.chart.title'), moistureCharts(report));
  yield* section(t('pdf.readings.remarks'), readingRemarks(report));
  yield* section(t('pdf.signOff.title'), signatureOf(report));
  yield* section(t('pdf.photos.title'), photoRows(report));
}

/** The whole file, so that a failure is still an error reply and the app can show progress. */
export async function writeReport(report: Report, signal: AbortSignal): Promise<Buffer> {
  const pages = await paginate(contentOf(report, await letterheadOf(report)), signal);
  const doc = new PDFDocument({
    size: 'A4',
    pdfVersion: '1.7',
    // No default font: pdfkit's is Helvetica, which is not embedded.
    font: '',
    lang: report.language,
    displayTitle: true,
    info: {
      Title: `${report.t('pdf.title')} ${report.record.caseNo}`,
      Author: companyNamesOf(report)[0] ?? '',
      Creator: 'Tidemark',
      CreationDate: new Date(report.madeAt),
    },
  }) as Doc;
  const chunks: Uint8Array[] = [];
  doc.on('data', chunk => chunks.push(chunk));

  for (const [index, page] of pages.entries()) {
    if (index > 0) doc.addPage();
    for (const { block, top } of page) {
      await giveWay(signal);
      await block.draw(doc, top);
    }
    drawPageFrame(doc, report, index + 1, pages.length);
  }

  doc.end();
  await once(doc, 'end');
  return Buffer.concat(chunks);
}
