import { expect, test } from 'vitest';
import { contentOf, progressOf } from './items';
import {
  changeBetween,
  formatReading,
  isHighMoisture,
  measuredPoints,
  readingsToRepeat,
} from './readings';

const moisture = (readingLabel, readingValue, day = 1, fields = {}) => ({
  ...contentOf({ kind: 'reading', readingUnit: '%', readingType: 'moisture' }),
  readingLabel,
  readingValue,
  recordedAt: `2027-03-0${day}T02:00:00.000Z`,
  ...fields,
});

test('progress counts distinct content', () => {
  const five = [1, 2, 3, 4, 5].map(value => moisture('Wall', value));
  expect(progressOf(five.slice(0, 2), 3)).toBe(67);
  expect(progressOf(five, 5)).toBe(100);
  expect(progressOf(five, 3)).toBe(100);
  expect(progressOf([five[0], { ...five[0], id: 'twin' }], 8)).toBe(13);
});

test('only a moisture reading of 35% or more is flagged', () => {
  expect(isHighMoisture(moisture('Wall', 35))).toBe(true);
  expect(isHighMoisture(moisture('Wall', 34.9))).toBe(false);
  expect(isHighMoisture(moisture('Air humidity', 80, 1, { readingType: null }))).toBe(false);
  expect(isHighMoisture(moisture('Wall', 40, 1, { readingQualifier: '<' }))).toBe(false);
});

test('a reading is written with its bound and unit', () => {
  expect(formatReading(moisture('Wall', 28))).toBe('28%');
  expect(formatReading({ readingValue: 200, readingUnit: 'MΩ', readingQualifier: '>' })).toBe(
    '>200 MΩ',
  );
  expect(formatReading({ readingValue: 0, readingUnit: 'other', readingUnitName: 'mm' })).toBe(
    '0 mm',
  );
});

test('a point is followed across visits, however its label was typed', () => {
  const items = [moisture('Wall A', 40.3, 1), moisture('wall  a', 28.1, 3), moisture('Sill', 9, 3)];
  const [wall, sill] = measuredPoints(items);
  expect(changeBetween(wall.readings.at(-2), wall.latest)).toBe(-12.2);
  expect(sill.readings).toHaveLength(1);
});

test('repeating a visit offers its points that have no value today', () => {
  const items = [
    moisture('Old', 1, 1),
    moisture('A', 2, 3),
    moisture('B', 3, 3),
    moisture('A', 4, 5),
  ];
  expect(readingsToRepeat(items, '2027-03-05').map(item => item.readingLabel)).toEqual(['B']);
});
