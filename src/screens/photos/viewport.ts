import { clamp } from '../../../domain/clamp';
import { fitInside, type Point, type Size } from '../../../domain/marks';

export const MAX_ZOOM = 6;

/** The zoom, and the point of the photo (in fractions) that sits in the middle of the frame. */
export interface Viewport {
  zoom: number;
  centre: Point;
}

export const WHOLE_PHOTO: Viewport = { zoom: 1, centre: { x: 0.5, y: 0.5 } };

export interface Placement extends Size {
  left: number;
  top: number;
}

const offset = (frame: number, length: number, centre: number) =>
  length <= frame ? (frame - length) / 2 : clamp(frame / 2 - centre * length, frame - length, 0);

/** Where the photo lies in its frame. Zoomed in, it never leaves a gap at an edge. */
export function place(photo: Size, frame: Size, { zoom, centre }: Viewport): Placement {
  const fitted = fitInside(photo, frame);
  const [width, height] = [fitted.width * zoom, fitted.height * zoom];
  return {
    width,
    height,
    left: offset(frame.width, width, centre.x),
    top: offset(frame.height, height, centre.y),
  };
}

export const visiblePart = (placed: Placement, frame: Size): Placement => ({
  left: Math.max(0, placed.left),
  top: Math.max(0, placed.top),
  width: Math.min(frame.width, placed.width),
  height: Math.min(frame.height, placed.height),
});

/** A touch on the frame, as fractions of the photo. */
export const pointOnPhoto = (touch: Point, placed: Placement): Point => ({
  x: (touch.x - placed.left) / placed.width,
  y: (touch.y - placed.top) / placed.height,
});

/** The viewport that puts a point of the photo under a touch, for dragging and pinching alike. */
export function pin(
  photo: Size,
  frame: Size,
  point: Point,
  touch: Point,
  wantedZoom: number,
): Viewport {
  const zoom = clamp(wantedZoom, 1, MAX_ZOOM);
  const { width, height } = place(photo, frame, { ...WHOLE_PHOTO, zoom });
  return {
    zoom,
    centre: {
      x: point.x + (frame.width / 2 - touch.x) / width,
      y: point.y + (frame.height / 2 - touch.y) / height,
    },
  };
}
