import { clamp } from './clamp';
import type { Mark, MarkColor } from './schemas/photo';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Marks are part of the evidence, so their colours are the same on screen and on paper. */
export const MARK_INK: Record<MarkColor, string> = {
  red: '#FF3B30',
  yellow: '#FFD60A',
  white: '#FFFFFF',
};
export const MARK_OUTLINE = '#0C0E12';

interface Pen {
  ink: string;
  /** Width of the dark stroke drawn underneath, so that pale marks show on a pale ceiling. */
  outlineWidth: number;
}

/** A mark in the units of the surface that it is drawn on. */
export type MarkShape =
  | (Pen & { type: 'circle'; cx: number; cy: number; r: number; strokeWidth: number })
  | (Pen & { type: 'arrow'; path: string; strokeWidth: number })
  // x is the middle of the text and y its baseline.
  | (Pen & { type: 'text'; x: number; y: number; value: string; fontSize: number; width: number });

/** Four decimals are finer than a pixel of the largest photo. */
export const toFraction = (value: number): number => Number(clamp(value, 0, 1).toFixed(4));

export const longEdgeOf = ({ width, height }: Size): number => Math.max(width, height);

/** The largest size with the image's proportions that fits the frame. */
export function fitInside(image: Size, frame: Size): Size {
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

function arrowPath(from: Point, tip: Point, headLength: number) {
  const angle = Math.atan2(from.y - tip.y, from.x - tip.x);
  const barb = (turn: number) => ({
    x: tip.x + headLength * Math.cos(angle + turn),
    y: tip.y + headLength * Math.sin(angle + turn),
  });
  const at = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;
  return `M${at(from)}L${at(tip)}M${at(barb(0.5))}L${at(tip)}L${at(barb(-0.5))}`;
}

// Fonts differ between phone, browser and PDF, so placement rests on one generous estimate.
function widthInEms(value: string) {
  let ems = 0;
  for (const character of value) {
    if (/[^ -~]|[%@MWmw]/.test(character)) ems += 1;
    else if (/[ .,:;'!|ijl]/.test(character)) ems += 0.3;
    else ems += /[A-Z]/.test(character) ? 0.75 : 0.6;
  }
  return ems;
}

/** x is a fraction of the width, y of the height, and r of the longer edge, so circles stay round. */
export function shapeOf(mark: Mark, size: Size): MarkShape {
  const { width, height } = size;
  // Pens follow the area rather than the long edge, or a panorama's marks would swamp it.
  const scale = Math.sqrt(width * height);
  const strokeWidth = scale * 0.01;
  const ink = MARK_INK[mark.color];
  const pen = { ink, strokeWidth, outlineWidth: strokeWidth * 1.7 };

  if (mark.type === 'circle') {
    const r = mark.r * longEdgeOf(size);
    return { type: 'circle', ...pen, cx: mark.cx * width, cy: mark.cy * height, r };
  }
  if (mark.type === 'arrow') {
    const from = { x: mark.x1 * width, y: mark.y1 * height };
    const tip = { x: mark.x2 * width, y: mark.y2 * height };
    return { type: 'arrow', ...pen, path: arrowPath(from, tip, scale * 0.05) };
  }
  const value = mark.value.replace(/\s+/g, ' ');
  const ems = widthInEms(value);
  const fontSize = Math.min(scale * 0.065, (width * 0.96) / ems, height / 2);
  const textWidth = ems * fontSize;
  return {
    type: 'text',
    ink,
    outlineWidth: fontSize * 0.18,
    value,
    fontSize,
    width: textWidth,
    x: clamp(mark.x * width, textWidth / 2, width - textWidth / 2),
    y: clamp(mark.y * height + fontSize * 0.35, fontSize, height - fontSize * 0.3),
  };
}
