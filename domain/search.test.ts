import { expect, test } from 'vitest';
import { caseFieldsSchema } from './schemas/caseInput';
import { hasEveryWord, searchTextOf, searchWordsOf } from './search';

function finds(query, siteAddress) {
  const fields = caseFieldsSchema.parse({ siteAddress, dueDate: '2027-03-01' });
  return hasEveryWord(searchTextOf({ ...fields, caseNo: '' }), searchWordsOf(query));
}

test.each([
  ['福榮街188號', '深水埗福榮街１８８號'],
  ['１８８ 福榮街', '深水埗福榮街188號'],
  ['永順街39號', '荃灣永順街三十九號'],
  ['永順街三十', '荃灣永順街三十九號'],
  ['福榮街一百八十八號', '福榮街１８８號'],
  ['大道108號10樓', '大道一〇八號十樓'],
  ['志士達道1', '九龍塘志士達道一及三號'],
  ['shatin', '8 On King Street, SHA TIN'],
  ['sha tin', 'SHATIN'],
  ['queens road', 'Queen’s Road West'],
  ['12f', 'Flat B, 12/F'],
  ['啟德村', '啓德邨'],
  ['茘枝角大厦', '荔枝角大廈'],
  ['𨋢', '𨋢口'],
  ['cafe', 'Café'],
  ['+852 9123 4567', '91234567'],
  ['85291234567', '9123-4567'],
  ['8521 2345', '85212345'],
])('%s finds %s', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each(['%', '_', 's%n', 'sha po'])('%s does not find SHA TIN', query => {
  expect(finds(query, 'SHA TIN')).toBe(false);
});
