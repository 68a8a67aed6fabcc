import type { Font } from 'fontkit';
import type { Line } from '../text/wrap';
import { BODY, INK } from './theme';

/** pdfkit takes an opened font, which its published types do not yet say. */
export type Doc = PDFKit.PDFDocument & { font(source: Font, size: number): Doc };

export type Align = 'left' | 'center' | 'right';

const SHARE_BEFORE_X: Record<Align, number> = { left: 0, center: 0.5, right: 1 };

interface Placing {
  /** Which part of the line stands at x. */
  align?: Align;
  /** Strokes the letters with the current pen rather than filling them. */
  stroke?: boolean;
}

export function drawLine(
  doc: Doc,
  { runs, style }: Line,
  x: number,
  baseline: number,
  { align = 'left', stroke }: Placing = {},
): void {
  const measured = runs.map(run => ({
    ...run,
    width: doc.font(run.font, style.size).widthOfString(run.text),
  }));
  let pen = x - SHARE_BEFORE_X[align] * measured.reduce((sum, run) => sum + run.width, 0);
  doc.fillColor(style.color);
  for (const { font, text, width } of measured) {
    doc.font(font, style.size);
    doc.text(text, pen, baseline, { lineBreak: false, baseline: 'alphabetic', stroke });
    pen += width;
  }
}

/** Stacks lines from `top` down, each in the middle of a band `leading` high. */
export function drawLines(
  doc: Doc,
  lines: readonly Line[],
  x: number,
  top: number,
  leading: number,
  align?: Align,
): void {
  lines.forEach((line, index) => {
    drawLine(doc, line, x, top + leading * (index + 0.5) + line.style.size * 0.36, { align });
  });
}

export function drawRule(doc: Doc, y: number, from = BODY.left, to = BODY.right): void {
  doc.moveTo(from, y).lineTo(to, y).lineWidth(0.5).stroke(INK.rule);
}
