import { expect, test } from 'vitest';
import { firstPhoneNumber, parseDecimal } from './typedInput';

test.each([
  ['-3.5', -3.5],
  ['−3.5', -3.5],
  [' 28 ', 28],
  ['２８．５', 28.5],
  ['28。5', 28.5],
  ['.5', 0.5],
  ['-0', 0],
  ...['', '-', '.', '0x10', '1e3', '1,5', '2 8', 'Infinity'].map(text => [text, null]),
])('the number %j reads as %j', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test.each([
  ['9123 4567', '91234567'],
  ['９１２３－４５６７', '91234567'],
  ['+852 9123 4567', '+85291234567'],
  ['(852) 9123 4567', '85291234567'],
  ['8521 2345', '85212345'],
  ['9123 4567 / 2345 6789', '91234567'],
  ['9123 4567 2345 6789', '91234567'],
  ['+852 9123 4567 2345 6789', '+85291234567'],
  ['陳太 2345 6789 ext 12', '23456789'],
  ['+86 138 0013 8000', '+8613800138000'],
  ['ask the guard', null],
])('the call button dials %j as %j', (field, number) => {
  expect(firstPhoneNumber(field)).toBe(number);
});
