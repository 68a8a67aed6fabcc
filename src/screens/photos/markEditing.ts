import { clamp } from '../../../domain/clamp';
import { longEdgeOf, shapeOf, toFraction, type Point, type Size } from '../../../domain/marks';
import type { Mark, MarkColor } from '../../../domain/schemas/photo';

// Every point here is in fractions of the photo, and every size is the photo's as shown.

/** A shorter drag is a stray touch. */
const SHORTEST_DRAG = 6;
const FINGER_REACH = 24;

const onScreen = ({ x, y }: Point, size: Size) => ({ x: x * size.width, y: y * size.height });

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export function markFromDrag(
  type: 'circle' | 'arrow',
  color: MarkColor,
  from: Point,
  to: Point,
  size: Size,
): Mark | null {
  const [x1, y1, x2, y2] = [
    toFraction(from.x),
    toFraction(from.y),
    toFraction(to.x),
    toFraction(to.y),
  ];
  const length = distance(onScreen({ x: x1, y: y1 }, size), onScreen({ x: x2, y: y2 }, size));
  if (length < SHORTEST_DRAG) return null;
  return type === 'circle'
    ? { type, cx: x1, cy: y1, r: toFraction(length / longEdgeOf(size)), color }
    : { type, x1, y1, x2, y2, color };
}

export const textMark = (value: string, color: MarkColor, at: Point): Mark => ({
  type: 'text',
  x: toFraction(at.x),
  y: toFraction(at.y),
  value,
  color,
});

/** Stops at the photo's edge, where an arrow keeps its shape. */
export function moveMark(mark: Mark, dx: number, dy: number): Mark {
  if (mark.type === 'circle')
    return { ...mark, cx: toFraction(mark.cx + dx), cy: toFraction(mark.cy + dy) };
  if (mark.type === 'text')
    return { ...mark, x: toFraction(mark.x + dx), y: toFraction(mark.y + dy) };
  const shift = (a: number, b: number, by: number) => {
    const allowed = clamp(by, -Math.min(a, b), 1 - Math.max(a, b));
    return [toFraction(a + allowed), toFraction(b + allowed)] as const;
  };
  const [x1, x2] = shift(mark.x1, mark.x2, dx);
  const [y1, y2] = shift(mark.y1, mark.y2, dy);
  return { ...mark, x1, y1, x2, y2 };
}

function distanceTo(mark: Mark, touch: Point, size: Size) {
  if (mark.type === 'arrow') {
    const from = onScreen({ x: mark.x1, y: mark.y1 }, size);
    const run = onScreen({ x: mark.x2 - mark.x1, y: mark.y2 - mark.y1 }, size);
    const projection = (touch.x - from.x) * run.x + (touch.y - from.y) * run.y;
    const along = clamp(projection / (run.x ** 2 + run.y ** 2 || 1), 0, 1);
    return distance(touch, { x: from.x + along * run.x, y: from.y + along * run.y });
  }
  const shape = shapeOf(mark, size);
  if (shape.type === 'text') {
    const x = clamp(touch.x, shape.x - shape.width / 2, shape.x + shape.width / 2);
    return distance(touch, { x, y: clamp(touch.y, shape.y - shape.fontSize, shape.y) });
  }
  if (shape.type !== 'circle') return Infinity;
  const outside = distance(touch, { x: shape.cx, y: shape.cy }) - shape.r;
  // Anywhere inside counts, but a mark drawn within the circle is nearer.
  return outside > 0 ? outside : Math.min(-outside, FINGER_REACH);
}

/** The index of the mark under a finger, or -1. */
export function markAt(marks: Mark[], point: Point, size: Size): number {
  const distances = marks.map(mark => distanceTo(mark, onScreen(point, size), size));
  const nearest = Math.min(...distances);
  return nearest <= FINGER_REACH ? distances.lastIndexOf(nearest) : -1;
}
