import type { Font } from 'fontkit';
import { fontFor, type Weight } from './fonts';
import { modernFormOf } from './legacyCharacters';

/** Text that one font can set. Neither pdfkit nor fontkit falls back from font to font. */
export interface Run {
  text: string;
  font: Font;
  /** Its width at size 1, before kerning. */
  ems: number;
}

const graphemes = new Intl.Segmenter();

const JOINS_ITS_NEIGHBOUR = /[\p{M}\p{Cf}\p{Emoji_Modifier}\p{Regional_Indicator}]/u;
const UNSEEN = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;

const charactersOf = (text: string) =>
  JOINS_ITS_NEIGHBOUR.test(text)
    ? Array.from(graphemes.segment(text), ({ segment }) => segment.normalize())
    : [...text];

function runOf(text: string, weight: Weight): Run | undefined {
  const font = fontFor(text, weight);
  if (!font) return undefined;
  const { advanceWidth } =
    text.length === 1 ? font.glyphForCodePoint(text.charCodeAt(0)) : font.layout(text);
  return { text, font, ems: advanceWidth / font.unitsPerEm };
}

/** One run a character. What no font holds loses its accents, or else becomes a question mark. */
export const characterRuns = (text: string, weight: Weight): Run[] =>
  charactersOf(text.replace(/[^\S\u3000]/g, ' '))
    .filter(character => character.replace(UNSEEN, '') !== '')
    .flatMap(
      character =>
        runOf(modernFormOf(character), weight) ??
        runOf(character.normalize('NFKD').replace(UNSEEN, '').replace(/\p{M}/gu, ''), weight) ??
        runOf('?', weight) ??
        [],
    );

export function joinRuns(runs: readonly Run[]): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    if (last?.font === run.font) {
      last.text += run.text;
      last.ems += run.ems;
    } else {
      joined.push({ ...run });
    }
  }
  return joined;
}

export const emsOf = (runs: readonly Run[]): number => runs.reduce((sum, run) => sum + run.ems, 0);
