import { hongKongDate } from '../../../domain/dates';
import { formatDate } from '../../../locales/dateText';
import { asOneLine, lineOf, wrap } from '../text/wrap';
import { notice, paragraphs } from './blocks';
import { drawLines } from './draw';
import type { Block } from './flow';
import { inGroupsOf } from './groups';
import { stampOf, type Report } from './report';
import { BODY, INK, TYPE } from './theme';

const FACTS_ACROSS = 3;
const PADDING = 14;
const FACT_WIDTH = (BODY.width - PADDING) / FACTS_ACROSS;
const LEADING = 14;
const ROW_GAP = 10;

function inspectionPeriod({ record, t }: Report) {
  const dates = record.items.flatMap(item => item.inspectionDate ?? []).sort();
  const ends = new Set([...dates.slice(0, 1), ...dates.slice(-1)]);
  // Joiners keep each date whole, so that a period breaks only at its dash.
  const unbroken = (date: string) =>
    [...formatDate(t, date).replaceAll(' ', '\u00A0')].join('\u2060');
  return [...ends].map(unbroken).join(' – ');
}

function factsOf(report: Report, reportDate: string) {
  const { record, t } = report;
  const contact = [record.contactName, record.contactPhone].map(asOneLine).filter(Boolean);
  return [
    { label: t('pdf.facts.caseNo'), value: record.caseNo },
    { label: t('pdf.facts.reference'), value: asOneLine(record.reference) },
    { label: t('pdf.facts.reportDate'), value: reportDate },
    { label: t('pdf.facts.contact'), value: contact.join('\n') },
    { label: t('pdf.facts.technician'), value: asOneLine(record.assigneeName ?? '') },
    { label: t('pdf.facts.inspected'), value: inspectionPeriod(report) },
  ].filter(fact => fact.value);
}

function factsPanel(report: Report, reportDate: string): Block {
  const facts = factsOf(report, reportDate).map(({ label, value }) => [
    lineOf(label, TYPE.label),
    ...wrap(value, TYPE.value, FACT_WIDTH - PADDING),
  ]);
  let height = ROW_GAP;
  const placed = inGroupsOf(FACTS_ACROSS, facts).flatMap(row => {
    const y = height;
    height += Math.max(...row.map(lines => lines.length)) * LEADING + ROW_GAP;
    return row.map((lines, index) => ({ lines, x: BODY.left + PADDING + index * FACT_WIDTH, y }));
  });
  return {
    spaceBefore: 12,
    height,
    draw(doc, top) {
      doc.roundedRect(BODY.left, top, BODY.width, height, 8).fill(INK.tint);
      for (const { lines, x, y } of placed) drawLines(doc, lines, x, top + y, LEADING);
    },
  };
}

/** The title, the site and the facts that identify the case. */
export function openingOf(report: Report): Block[] {
  const { record, t, madeAt } = report;
  // A closed case's report reads the same whenever it is made.
  const date = formatDate(t, hongKongDate(record.closedAt ?? madeAt));
  const stamp = stampOf(record);
  return [
    ...paragraphs(t('pdf.title'), TYPE.title, 16),
    ...paragraphs(asOneLine(record.siteAddress), TYPE.site),
    factsPanel(report, date),
    ...(stamp === 'draft' ? [notice(t('pdf.draftNotice'), 'caution')] : []),
    ...(stamp === 'cancelled' ? [notice(t('pdf.cancelledNotice', { date }), 'danger')] : []),
  ];
}
