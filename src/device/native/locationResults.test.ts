import { expect, test } from 'vitest';
import { FIX_DEADLINE } from '../location';
import { findPosition } from './locationResults';

const fix = accuracy => ({
  coords: { latitude: 22.2866, longitude: 114.2172, accuracy, altitude: null },
  timestamp: 1_700_000_000_000,
});

async function locateWith(...answers) {
  const asked = [];
  const result = await findPosition((onPosition, onError, options) => {
    const answer = answers[asked.push(options) - 1];
    (answer.coords ? onPosition : onError)(answer);
  });
  return { result, asked };
}

test('a fix is recorded with its accuracy and its own time', async () => {
  const { result, asked } = await locateWith(fix(12));
  expect(result).toEqual({
    status: 'recorded',
    lat: 22.2866,
    lng: 114.2172,
    accuracyM: 12,
    takenAt: 1_700_000_000_000,
  });
  expect(asked).toHaveLength(1);
});

test('error 1 is a refusal, and is not tried again', async () => {
  const { result, asked } = await locateWith({ code: 1 });
  expect(result).toEqual({ status: 'denied' });
  expect(asked).toHaveLength(1);
});

test.each([2, 3, 4, 5, -1])('error %i is unavailable', async code => {
  expect((await locateWith({ code }, { code })).result).toEqual({ status: 'unavailable' });
});

test('indoors, a rough fix arrives before the check-in stops waiting', async () => {
  const { result, asked } = await locateWith({ code: 3 }, fix(140));
  expect(result).toMatchObject({ status: 'recorded', accuracyM: 140 });
  expect(asked[0].timeout + asked[1].timeout).toBeLessThan(FIX_DEADLINE);
});

test('coordinates that iOS marks as invalid are not kept', async () => {
  expect((await locateWith(fix(-1), fix(-1))).result).toEqual({ status: 'unavailable' });
});

test('a library that throws is unavailable', async () => {
  const result = await findPosition(() => {
    throw new Error('No provider');
  });
  expect(result).toEqual({ status: 'unavailable' });
});
