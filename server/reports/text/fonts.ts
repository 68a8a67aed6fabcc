import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold' | 'black';

const { resolve } = createRequire(import.meta.url);

/** Opened on first use and then shared by every report: the Chinese files are 7 to 10 MB each. */
function face(family: string, name: string, cut: string) {
  let font: Font | undefined;
  const file = `@expo-google-fonts/${family}/${cut}/${name}_${cut}.ttf`;
  return () => (font ??= create(readFileSync(resolve(file))) as Font);
}

const fallbacks = (cut: string) => [
  face('noto-sans-hk', 'NotoSansHK', cut),
  face('noto-sans-sc', 'NotoSansSC', cut),
  face('noto-emoji', 'NotoEmoji', cut),
];

const BOLD_FALLBACKS = fallbacks('700Bold');

const STACKS: Record<Weight, (() => Font)[]> = {
  regular: [face('lato', 'Lato', '400Regular'), ...fallbacks('400Regular')],
  bold: [face('lato', 'Lato', '700Bold'), ...BOLD_FALLBACKS],
  black: [face('lato', 'Lato', '900Black'), ...BOLD_FALLBACKS],
};

/** The first font of this weight that holds every one of the characters. */
export function fontFor(characters: string, weight: Weight): Font | undefined {
  const codePoints = Array.from(characters, character => character.codePointAt(0) ?? 0);
  const holdsAll = (font: Font) => codePoints.every(each => font.hasGlyphForCodePoint(each));
  return STACKS[weight].find(open => holdsAll(open()))?.();
}
