import { expect, test } from 'vitest';
import { initialsOf } from './initials';

test.each([
  ['Ka Ming Wong', 'KW'],
  ['cher', 'C'],
  ['陳大文', '陳'],
  ['𨋢師傅 Lift', '𨋢'],
  ['Wong Ka Ming 黃家明', 'WM'],
])('%s has the initials %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
