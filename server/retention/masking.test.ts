import { expect, test } from 'vitest';
import { masksFor } from './masking';

const { inLabel, inProse } = masksFor(
  ['陳大文 / Chan Tai-man', 'Lee', '黃', 'A (B)+', ''],
  ['+852 9123 4567 / 2345-6789', ''],
);

test.each([
  ['Spoke to CHAN TAI MAN, then lee', 'Spoke to ■■, then ■■'],
  ['已通知陳大文及何先生', '已通知■■及■■'],
  ['Mrs. Wong Mei Ling let us in', '■■ let us in'],
  ['Call +852 9123 4567, ６１２３４５６７ or 138 0013 8000.', 'Call ■■, ■■ or ■■.'],
  ['電話9123456723456789', '電話■■'],
  ['Write to lee.family@example.com', 'Write to ■■'],
  ['Roof at 22.3193, 114.1694', 'Roof at ■■'],
])('in a sentence, %s becomes %s', (text, masked) => {
  expect(inProse(text)).toBe(masked);
});

test.each([
  'The pipe sleeve read 28.5% on 2026-01-05, as in 2024-2025 and report 20260105',
  '𨋢槽旁有黃色水漬',
  'Drain Pipe is dry',
])('the finding "%s" stays', text => {
  expect(inProse(text)).toBe(text);
});

test('an address loses only the contacts that the case has held', () => {
  expect(inLabel('Flat 2301-2302, Lee Garden Road, c/o Chan Tai Man 23456789')).toBe(
    'Flat 2301-2302, Lee Garden Road, c/o ■■ ■■',
  );
});
