import { afterEach, describe, beforeEach, expect, test, vi } from 'vitest';
import { endOfDay, pickerDateFor, valueOfPickerDate } from './pickerDates';

// Ten past midnight on 1 July in Hong Kong.
const NOW = Date.parse('2024-06-30T16:10:00Z');

describe.each(['Asia/Hong_Kong', 'America/Los_Angeles', 'Pacific/Kiritimati'])('in %s', zone => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  const confirmed = (mode, value) => valueOfPickerDate(mode, pickerDateFor(mode, value, NOW));

  test('the picker shows the value, and confirming it changes nothing', () => {
    expect(pickerDateFor('date', '2024-02-29', NOW).getDate()).toBe(29);
    expect(confirmed('date', '2024-02-29')).toBe('2024-02-29');
    expect(confirmed('time', '09:05')).toBe('09:05');
  });

  test('an empty field opens on the present in Hong Kong', () => {
    expect([confirmed('date', ''), confirmed('time', '')]).toEqual(['2024-07-01', '00:10']);
  });

  test('the last allowed day can itself be chosen', () => {
    expect(pickerDateFor('date', '2024-07-01', NOW) < endOfDay('2024-07-01')).toBe(true);
    expect(valueOfPickerDate('date', endOfDay('2024-07-01'))).toBe('2024-07-01');
  });
});
