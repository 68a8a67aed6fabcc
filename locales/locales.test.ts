import { expect, test } from 'vitest';
import { createTranslations, languageFor, TEXT } from '.';
import { formatDay, formatMoment } from './dateText';

const sentencesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : sentencesOf(value, `${prefix}${key}.`),
  );

const placeholdersByKey = language =>
  Object.fromEntries(
    sentencesOf(TEXT[language]).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );

test('Chinese has every key of English, with the same placeholders', () => {
  expect(placeholdersByKey('zh-HK')).toEqual(placeholdersByKey('en'));
});

test.each([
  ['en', '1 Mar 2027, 00:05', 'Mon 1 Mar', 'Tomorrow'],
  ['zh-HK', '2027年3月1日 00:05', '3月1日（一）', '明天'],
])('dates in %s', (language, moment, thisYear, tomorrow) => {
  const { t } = createTranslations(language);
  expect(formatMoment(t, '2027-02-28T16:05:00Z')).toBe(moment);
  expect(formatDay(t, '2027-03-01', '2027-01-01')).toBe(thisYear);
  expect(formatDay(t, '2027-03-01', '2027-02-28')).toBe(tomorrow);
});

test('any Chinese or Cantonese system setting gives Chinese', () => {
  expect(['zh-Hant-HK', 'zh_TW', 'yue', 'en-HK', ''].map(languageFor)).toEqual([
    'zh-HK',
    'zh-HK',
    'zh-HK',
    'en',
    'en',
  ]);
});
