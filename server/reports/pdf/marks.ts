import { MARK_OUTLINE, shapeOf, type MarkShape, type Size } from '../../../domain/marks';
import type { Mark } from '../../../domain/schemas/photo';
import { markLineOf } from '../text/markText';
import { drawLine, type Doc } from './draw';

function drawShape(doc: Doc, shape: MarkShape) {
  doc.lineWidth(shape.outlineWidth).strokeColor(MARK_OUTLINE);
  if (shape.type === 'text') {
    const line = markLineOf(shape);
    drawLine(doc, line, shape.x, shape.y, { align: 'center', stroke: true });
    drawLine(doc, line, shape.x, shape.y, { align: 'center' });
    return;
  }
  const trace = () =>
    shape.type === 'circle' ? doc.circle(shape.cx, shape.cy, shape.r) : doc.path(shape.path);
  trace().stroke();
  doc.lineWidth(shape.strokeWidth).strokeColor(shape.ink);
  trace().stroke();
}

/** Draws marks over a photo whose top left corner is at x and y. */
export function drawMarks(doc: Doc, marks: Mark[], x: number, y: number, size: Size): void {
  doc.save().translate(x, y).lineCap('round').lineJoin('round');
  doc.rect(0, 0, size.width, size.height).clip();
  for (const mark of marks) drawShape(doc, shapeOf(mark, size));
  doc.restore();
}
