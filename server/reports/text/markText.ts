import type { MarkShape } from '../../../domain/marks';
import { emsOf } from './runs';
import { lineOf, type Line } from './wrap';

export type TextShape = Extract<MarkShape, { type: 'text' }>;

/** Emoji are wider than the shape allows for, so such text is set smaller to stay on the photo. */
export function markLineOf({ value, fontSize, width, ink }: TextShape): Line {
  const { runs, style } = lineOf(value, { size: fontSize, weight: 'black', color: ink });
  return { runs, style: { ...style, size: Math.min(fontSize, width / emsOf(runs)) } };
}
