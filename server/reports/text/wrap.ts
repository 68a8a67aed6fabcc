import { LineBreaker } from 'linebreak';
import type { Weight } from './fonts';
import { characterRuns, emsOf, joinRuns, type Run } from './runs';

export interface TextStyle {
  size: number;
  weight: Weight;
  color: string;
}

export interface Line {
  runs: Run[];
  style: TextStyle;
}

export const asOneLine = (text: string): string => text.replace(/[\s\u0085]+/g, ' ').trim();

const trimEnd = (runs: Run[]) => runs.slice(0, runs.findLastIndex(run => run.text !== ' ') + 1);

export const lineOf = (text: string, style: TextStyle): Line => ({
  runs: joinRuns(characterRuns(text, style.weight)),
  style,
});

/** Breaks where Unicode allows, so no line starts with 。, and inside a word only when it must. */
export function wrap(text: string, style: TextStyle, width: number): Line[] {
  const room = width / style.size;
  const lines: Line[] = [];
  let current: Run[] = [];
  let used = 0;
  const endLine = () => {
    lines.push({ runs: joinRuns(trimEnd(current)), style });
    current = [];
    used = 0;
  };

  for (const { substring, required } of new LineBreaker(text)) {
    const word = characterRuns(substring, style.weight);
    if (used > 0 && used + emsOf(trimEnd(word)) > room) endLine();
    for (const character of word) {
      if (used > 0 && character.text !== ' ' && used + character.ems > room) endLine();
      current.push(character);
      used += character.ems;
    }
    if (required) endLine();
  }
  if (current.length > 0) endLine();
  return lines;
}

/** One line, ending in an ellipsis when the text does not fit. */
export function shorten(text: string, style: TextStyle, width: number): Line {
  const [first, ...rest] = wrap(asOneLine(text), style, width - style.size);
  const ellipsis = rest.length > 0 ? characterRuns('…', style.weight) : [];
  return { runs: joinRuns([...(first?.runs ?? []), ...ellipsis]), style };
}
