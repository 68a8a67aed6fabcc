import { expect, test } from 'vitest';
import { accessFrom } from './permissionResults';

test.each([
  [['granted'], 'allowed'],
  [['limited'], 'allowed'],
  [['denied'], 'denied'],
  [['blocked'], 'denied'],
  [['denied', 'blocked'], 'denied'],
  [['unavailable'], 'unavailable'],
])('%j is %s', (statuses, access) => {
  expect(accessFrom(statuses)).toBe(access);
});

test('an approximate location, with the precise one refused, is allowed', () => {
  expect(accessFrom(['blocked', 'granted'])).toBe('allowed');
});
