import { afterEach, expect, test, vi } from 'vitest';
import { DAY_ZERO } from '../files/serialDates';
import { readTypedDate } from './typedDates';

afterEach(() => vi.unstubAllEnvs());

const read = text => readTypedDate(text, DAY_ZERO);

const FIRST_OF_MARCH = [
  ...['2027-03-01', '2027/3/1', '2027.3.1', '20270301', '46447', '２０２７－０３－０１'],
  ...['1/3/2027', '01-03-27', '1.3.2027', '1 / 3 / 2027', '1/3/2027 (Mon)', '1/3/2027 0:00'],
  ...['1-Mar-27', '01MAR2027', '1st March 2027', 'Monday, March 1, 2027', '1-3月-27'],
  ...['2027年3月1日', '2027 年 03 月 01 號', '2027年3月1日（星期一）'],
  ...['2027-03-01T23:59:59', '2027-02-28T16:00:00.000Z', '2027-03-01T00:00:00+08:00'],
];

test.each(['UTC', 'Asia/Hong_Kong', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'every way to write a date gives that date under TZ=%s',
  zone => {
    vi.stubEnv('TZ', zone);
    for (const text of FIRST_OF_MARCH)
      expect([text, read(text)?.date]).toEqual([text, '2027-03-01']);
  },
);

test.each([
  ['14:30', '14:30'],
  ['9:05:00', '09:05'],
  ['2:30 PM', '14:30'],
  ['12:15am', '00:15'],
  ['12pm', '12:00'],
  ['下午2時30分', '14:30'],
  ['上午 9:00:00', '09:00'],
])('%s after a date is %s', (text, time) => {
  expect(read(`1/3/2027 ${text}`)).toMatchObject({ date: '2027-03-01', time });
});

test.each([
  ...['29/2/2027', '13/13/2027', '1/0/2027', '1/3/202', '1/3/20277', '1/3/1027', '1 Marx 2027'],
  ...['1/3', 'Mar-27', 'March 2027', '1 Mar 14:30', '3月1日', '2027', '7', '50327'],
  ...['1/3/2027 - 5/3/2027', '1/3/2027 25:00', '2027-02-30T00:00:00Z'],
])('%s is not guessed at', text => {
  expect(read(text)).toBeUndefined();
});
