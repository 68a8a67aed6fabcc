import { emsOf } from '../text/runs';
import { lineOf, shorten } from '../text/wrap';
import { drawLine, drawRule, type Doc } from './draw';
import { companyNamesOf, stampOf, type Report } from './report';
import { BODY, INK, PAGE, TYPE } from './theme';

const STAMP_WIDTH = 520;
const STAMP_INK = { draft: INK.muted, cancelled: INK.danger };

function drawStamp(doc: Doc, text: string, color: string) {
  const { runs, style } = lineOf(text, { ...TYPE.title, color });
  const size = STAMP_WIDTH / emsOf(runs);
  doc
    .save()
    .translate(PAGE.width / 2, PAGE.height / 2)
    .rotate(-40)
    .fillOpacity(0.11);
  drawLine(doc, { runs, style: { ...style, size } }, 0, size * 0.36, { align: 'center' });
  doc.restore();
}

/** What every page carries, so that a loose sheet still says where it belongs. */
export function drawPageFrame(doc: Doc, report: Report, page: number, pages: number): void {
  const { record, t } = report;
  doc.rect(0, 0, PAGE.width, 8).fill(INK.brand);

  if (page > 1) {
    drawLine(doc, lineOf(`${t('pdf.title')} · ${record.caseNo}`, TYPE.label), BODY.left, 42);
    const site = shorten(record.siteAddress, TYPE.small, BODY.width - 150);
    drawLine(doc, site, BODY.right, 42, { align: 'right' });
    drawRule(doc, 51);
  }

  const footer = BODY.bottom + 24;
  const [firm = record.caseNo] = companyNamesOf(report);
  drawRule(doc, footer - 14);
  drawLine(doc, shorten(firm, TYPE.small, BODY.width - 110), BODY.left, footer);
  const count = lineOf(t('pdf.page', { page, pages }), TYPE.label);
  drawLine(doc, count, BODY.right, footer, { align: 'right' });

  const stamp = stampOf(record);
  if (stamp) drawStamp(doc, t(`pdf.stamp.${stamp}`), STAMP_INK[stamp]);
}
