import { lineOf, wrap, type TextStyle } from '../text/wrap';
import { drawLines } from './draw';
import type { Block } from './flow';
import { BODY, INK, TYPE } from './theme';

const NOTICE_TONES = {
  caution: { ink: INK.caution, ground: INK.cautionTint },
  danger: { ink: INK.danger, ground: INK.dangerTint },
};

/** Whether a page may end after this line or row: never so that one stands alone. */
export const mayBreakAfter = (index: number, count: number): boolean =>
  index === count - 1 || (index > 0 && index < count - 2);

/** A heading and its content, or nothing at all when there is no content. */
export function* section(title: string, content: Iterable<Block>): Generator<Block> {
  let heading: Block | undefined = {
    spaceBefore: 20,
    height: 24,
    keepWithNext: true,
    draw(doc, top) {
      doc.outline.addItem(title);
      drawLines(doc, [lineOf(title, TYPE.heading)], BODY.left, top, 18);
    },
  };
  for (const block of content) {
    if (heading) yield heading;
    heading = undefined;
    yield block;
  }
}

export function paragraphs(text: string, style: TextStyle = TYPE.body, spaceBefore = 0): Block[] {
  const leading = style.size * 1.5;
  return text.split(/\n\s*\n/).flatMap((paragraph, position) =>
    wrap(paragraph, style, BODY.width).map((line, index, lines) => ({
      height: leading,
      spaceBefore: index > 0 ? 0 : position > 0 ? leading / 2 : spaceBefore,
      keepWithNext: !mayBreakAfter(index, lines.length),
      draw: (doc, top) => drawLines(doc, [line], BODY.left, top, leading),
    })),
  );
}

export const footnote = (text: string): Block[] => paragraphs(text, TYPE.small, 6);

export function notice(text: string, tone: keyof typeof NOTICE_TONES): Block {
  const { ink, ground } = NOTICE_TONES[tone];
  const lines = wrap(text, { ...TYPE.strongCell, color: ink }, BODY.width - 28);
  const height = lines.length * 14 + 14;
  return {
    spaceBefore: 8,
    height,
    draw(doc, top) {
      doc.roundedRect(BODY.left, top, BODY.width, height, 6).fill(ground);
      drawLines(doc, lines, BODY.left + 14, top + 7, 14);
    },
  };
}
