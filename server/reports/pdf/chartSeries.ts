import type { Point } from '../../../domain/marks';
import type { Doc } from './draw';
import { INK } from './theme';

/** Each line has its own marker as well as its own colour, so a photocopy can be read. */
export const SERIES_LOOKS = [
  { color: INK.brand, corners: 24, turn: 0, radius: 3 },
  { color: '#D46B08', corners: 4, turn: 0.125, radius: 3.8 },
  { color: '#107837', corners: 3, turn: 0, radius: 4.2 },
  { color: '#722ED1', corners: 4, turn: 0, radius: 3.8 },
  { color: INK.text, corners: 3, turn: 0.5, radius: 4.2 },
] as const;

export type SeriesLook = (typeof SERIES_LOOKS)[number];

export function drawMarker(doc: Doc, look: SeriesLook, { x, y }: Point, isHollow = false): void {
  const corners = Array.from({ length: look.corners }, (_, index) => {
    const angle = 2 * Math.PI * (look.turn + index / look.corners);
    return [x + look.radius * Math.sin(angle), y - look.radius * Math.cos(angle)];
  });
  doc.polygon(...corners).lineWidth(0.8);
  doc.fillAndStroke(isHollow ? INK.paper : look.color, look.color);
}

export function drawSeriesLine(doc: Doc, look: SeriesLook, spots: Point[]): void {
  spots.forEach(({ x, y }, index) => (index === 0 ? doc.moveTo(x, y) : doc.lineTo(x, y)));
  doc.lineWidth(1.4).lineJoin('round').stroke(look.color);
}
