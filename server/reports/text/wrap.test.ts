import { expect, test } from 'vitest';
import { lineOf, shorten, wrap } from './wrap';

const style = { size: 10, weight: 'regular', color: 'black' };
const textOf = line => line.runs.map(run => run.text).join('');
const wrapped = (text, width) => wrap(text, style, width).map(textOf);

test('English breaks between words, and typed line breaks are kept', () => {
  expect(wrapped('damp by the door\n\ndry', 45)).toEqual(['damp by', 'the door', '', 'dry']);
});

test('Chinese breaks between characters, but never before a full stop', () => {
  expect(wrapped('天花滲水。𨋢槽', 40)).toEqual(['天花滲', '水。𨋢槽']);
});

test.each(['👨‍👩‍👧', '🇭🇰', '👍🏽', '⚠️', '1️⃣'])('%s stays one picture', emoji => {
  const [{ font, text }, ...others] = lineOf(emoji, style).runs;
  expect([text, others]).toEqual([emoji, []]);
  expect(font.layout(text).glyphs.map(glyph => glyph.id > 0)).toEqual([true]);
});

test.each([
  ['Erdős', 'Erdos'],
  ['e\u0301', 'é'],
  ['a\u200B\u202Eb\tc', 'ab c'],
  ['葛\u{E0100}', '葛'],
  ['深水\uE88C泓景\uE05F', '深水埗泓景𣾀'],
  ['\uEEB8', '?'],
  ['한', '?'],
])('%j, which no font holds as typed, is set as %j', (typed, printed) => {
  expect(textOf(lineOf(typed, style))).toBe(printed);
});

test('only text that does not fit is shortened', () => {
  expect(textOf(shorten('深水埗\n富昌邨', style, 100))).toBe('深水埗 富昌邨');
  expect(textOf(shorten('深水埗富昌邨', style, 40))).toBe('深水埗…');
});
