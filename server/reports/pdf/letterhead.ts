import sharp from 'sharp';
import { fitInside } from '../../../domain/marks';
import { asOneLine, wrap } from '../text/wrap';
import { drawLines, drawRule } from './draw';
import type { Block } from './flow';
import { companyNamesOf, type Report } from './report';
import { BODY, TYPE } from './theme';

const LOGO_FRAME = { width: 110, height: 44 };
const CONTACT_WIDTH = 180;
/** An address typed on more lines than this is run together. */
const MAX_ADDRESS_LINES = 4;
const GAP = 12;
const LONGEST_WHOLE_PART = 32;

/** Makes an address break at its commas rather than inside a street's name. */
const withWholeParts = (address: string) =>
  asOneLine(address)
    .split(', ')
    .map(part => (part.length > LONGEST_WHOLE_PART ? part : part.replaceAll(' ', '\u00A0')))
    .join(', ');

/** Nothing, until the firm has filled in its details. */
export async function letterheadOf(report: Report): Promise<Block[]> {
  const { logo, address, phone } = report.letterhead;
  const logoSize = logo && fitInside(await sharp(logo).metadata(), LOGO_FRAME);
  const namesLeft = BODY.left + (logoSize ? logoSize.width + GAP : 0);
  const namesWidth = BODY.right - CONTACT_WIDTH - GAP - namesLeft;

  const [name = '', otherName = ''] = companyNamesOf(report);
  const names = [
    ...wrap(name, TYPE.company, namesWidth),
    ...wrap(otherName, TYPE.strongCell, namesWidth),
  ];
  const typedLines = address.split('\n');
  const addressLines = typedLines.length > MAX_ADDRESS_LINES ? [address] : typedLines;
  const contact = [...addressLines, phone && report.t('pdf.phonePrefix') + phone].flatMap(text =>
    wrap(withWholeParts(text), TYPE.small, CONTACT_WIDTH),
  );

  const height = Math.max(logoSize?.height ?? 0, names.length * 16, contact.length * 12);
  if (height === 0) return [];
  const block: Block = {
    height: height + 14,
    draw(doc, top) {
      const centred = (partHeight: number) => top + (height - partHeight) / 2;
      if (logo && logoSize) doc.image(logo, BODY.left, centred(logoSize.height), logoSize);
      drawLines(doc, names, namesLeft, centred(names.length * 16), 16);
      drawLines(doc, contact, BODY.right, centred(contact.length * 12), 12, 'right');
      drawRule(doc, top + block.height);
    },
  };
  return [block];
}
