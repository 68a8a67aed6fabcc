import { describe, expect, test } from 'vitest';
import { shapeOf } from '../../../domain/marks';
import { markAt, markFromDrag, moveMark, textMark } from './markEditing';
import { pin, place, pointOnPhoto, WHOLE_PHOTO } from './viewport';

const FRAMES = [
  { width: 320, height: 380 },
  { width: 1200, height: 700 },
];

describe.each([
  ['4:3', { width: 2048, height: 1536 }],
  ['3:4', { width: 1536, height: 2048 }],
  ['a panorama', { width: 2048, height: 400 }],
])('on %s', (_name, photo) => {
  const viewports = [WHOLE_PHOTO, { zoom: 3, centre: { x: 0.2, y: 0.6 } }];

  test('a circle lands on the same pixels from any screen and zoom', () => {
    for (const placed of FRAMES.flatMap(frame =>
      viewports.map(each => place(photo, frame, each)),
    )) {
      const scale = placed.width / photo.width;
      const touch = (x, y) =>
        pointOnPhoto({ x: placed.left + x * scale, y: placed.top + y * scale }, placed);
      const shape = shapeOf(
        markFromDrag('circle', 'red', touch(500, 200), touch(560, 280), placed),
        photo,
      );
      expect([shape.cx, shape.cy, shape.r].map(Math.round)).toEqual([500, 200, 100]);
    }
  });

  test('text at a corner stays inside the photo, however long', () => {
    for (const value of ['28%', '浴室天花'.repeat(20)]) {
      const shape = shapeOf(textMark(value, 'white', { x: 1, y: 0 }), photo);
      expect(shape.x + shape.width / 2).toBeLessThanOrEqual(photo.width + 1e-9);
      expect(shape.x - shape.width / 2).toBeGreaterThanOrEqual(0);
      expect(shape.y - shape.fontSize).toBeGreaterThanOrEqual(0);
    }
  });
});

const size = { width: 400, height: 300 };
const circle = { type: 'circle', cx: 0.5, cy: 0.5, r: 0.3, color: 'red' };
const arrow = { type: 'arrow', x1: 0.4, y1: 0.5, x2: 0.6, y2: 0.5, color: 'red' };

test('a pinch keeps the same point of the photo under the fingers', () => {
  const [point, touch] = [
    { x: 0.3, y: 0.6 },
    { x: 120, y: 180 },
  ];
  const under = pointOnPhoto(touch, place(size, size, pin(size, size, point, touch, 4)));
  expect([under.x, under.y]).toEqual([expect.closeTo(0.3), expect.closeTo(0.6)]);
});

test('a stray touch, or a drag beside the photo, draws nothing', () => {
  expect(markFromDrag('circle', 'red', { x: 0.5, y: 0.5 }, { x: 0.505, y: 0.5 }, size)).toBeNull();
  expect(markFromDrag('arrow', 'red', { x: 0.5, y: -1 }, { x: 0.5, y: -0.2 }, size)).toBeNull();
});

test('a touch picks the nearest mark, also one inside a circle', () => {
  const at = (x, y) => markAt([arrow, circle], { x, y }, size);
  expect([at(0.5, 0.52), at(0.5, 0.7), at(0.02, 0.02)]).toEqual([0, 1, -1]);
});

test('an arrow moved past the edge keeps its length', () => {
  expect(moveMark(arrow, 5, -5)).toMatchObject({ x1: 0.8, x2: 1, y1: 0, y2: 0 });
});
