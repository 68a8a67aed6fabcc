import { SIGNATURE_ASPECT } from '../../../domain/schemas/signOff';
import { hasChangedSinceSignOff, signaturePath } from '../../../domain/signOff';
import { formatMoment } from '../../../locales/dateText';
import { asOneLine, lineOf, wrap } from '../text/wrap';
import { notice } from './blocks';
import { drawLines } from './draw';
import type { Block } from './flow';
import type { Report } from './report';
import { BODY, INK, TYPE } from './theme';

const BOX = { width: 160, height: 160 / SIGNATURE_ASPECT };
const DETAILS_LEFT = BODY.left + BOX.width + 16;
const LEADING = 15;

export function signatureOf({ record, t }: Report): Block[] {
  if (!record.signOff) return [];
  const { name, strokes, signedAt } = record.signOff;
  const hasChanged = hasChangedSinceSignOff(record);
  // The words that stood above the signature on screen, so that it is not read as more than that.
  const statement = t('signOff.statement', { address: asOneLine(record.siteAddress) });
  const details = [
    ...wrap(statement, TYPE.cell, BODY.right - DETAILS_LEFT),
    lineOf(t('pdf.signOff.signedBy'), TYPE.label),
    ...wrap(asOneLine(name), TYPE.value, BODY.right - DETAILS_LEFT),
    lineOf(formatMoment(t, signedAt), TYPE.cell),
  ];
  const height = Math.max(BOX.height, details.length * LEADING);
  const signature: Block = {
    height,
    keepWithNext: hasChanged,
    draw(doc, top) {
      doc.save().translate(BODY.left, top).lineCap('round').lineJoin('round');
      doc.lineWidth(0.5).roundedRect(0, 0, BOX.width, BOX.height, 6).stroke(INK.rule);
      doc.lineWidth(1.3).path(signaturePath(strokes, BOX)).stroke(INK.text);
      doc.restore();
      const detailsTop = top + (height - details.length * LEADING) / 2;
      drawLines(doc, details, DETAILS_LEFT, detailsTop, LEADING);
    },
  };
  return hasChanged ? [signature, notice(t('pdf.signOff.changed'), 'caution')] : [signature];
}
