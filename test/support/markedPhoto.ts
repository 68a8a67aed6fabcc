import sharp from 'sharp';
import { expect } from 'vitest';
import { MARK_INK } from '../../domain/marks';

const WALL = '#00A000';

export const MARKS = [
  { type: 'circle', cx: 0.25, cy: 0.4, r: 0.15, color: 'red' },
  { type: 'text', x: 0.7, y: 0.75, value: '埗渗𨋢', color: 'yellow' },
];

export const ARROW = { type: 'arrow', x1: 0.2, y1: 0.9, x2: 0.6, y2: 0.3, color: 'red' };

export const plainWall = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: WALL } })
    .jpeg()
    .toBuffer();

function boxAround({ data, width }, colour) {
  const [red, green, blue] = Buffer.from(colour.slice(1), 'hex');
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let at = 0; at < data.length; at += 4) {
    const distance =
      Math.abs(data[at] - red) + Math.abs(data[at + 1] - green) + Math.abs(data[at + 2] - blue);
    if (distance > 70) continue;
    const [x, y] = [(at / 4) % width, Math.floor(at / 4 / width)];
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x + 1);
    box.bottom = y + 1;
  }
  return { ...box, width: box.right - box.left, height: box.bottom - box.top };
}

/** The middle and size of one colour's ink, as fractions of the plain wall in these RGBA pixels. */
export function inkOnWall(pixels, color) {
  const [wall, ink] = [WALL, MARK_INK[color]].map(colour => boxAround(pixels, colour));
  return {
    x: (ink.left + ink.width / 2 - wall.left) / wall.width,
    y: (ink.top + ink.height / 2 - wall.top) / wall.height,
    width: ink.width / wall.width,
    height: ink.height / wall.height,
  };
}

/** Each value to within 1.6% of the photo's edge, which allows for the pen's width. */
export const near = fractions =>
  Object.fromEntries(
    Object.entries(fractions).map(([name, value]) => [name, expect.closeTo(value, 1.5)]),
  );
