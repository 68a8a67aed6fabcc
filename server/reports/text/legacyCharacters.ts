import { TextDecoder } from '@exodus/bytes/encoding.js';

const big5 = new TextDecoder('big5');

/** Windows numbered Big5's user-defined rows, 157 characters each, through these ranges. */
const RANGES = [
  { from: 0xe000, to: 0xe310, firstRow: 0xfa },
  { from: 0xe311, to: 0xeeb7, firstRow: 0x8e },
  { from: 0xeeb8, to: 0xf6b0, firstRow: 0x81 },
];
const ROW_LENGTH = 157;

/**
 * Older Hong Kong systems, and the address lists that came from them, hold characters such as 邨
 * as private-use code points, which no font has. Gives today's character, or any other unchanged.
 */
export function modernFormOf(character: string): string {
  const codePoint = character.charCodeAt(0);
  const range = RANGES.find(({ from, to }) => codePoint >= from && codePoint <= to);
  if (!range) return character;
  const offset = codePoint - range.from;
  const row = range.firstRow + Math.floor(offset / ROW_LENGTH);
  const column = offset % ROW_LENGTH;
  return big5.decode(Uint8Array.of(row, column + (column < 63 ? 0x40 : 0x62)));
}
