import { expect, test } from 'vitest';
import { readServerAddress } from './serverAddress';

test.each([
  [' Cases.Firm.hk ', 'https://cases.firm.hk'],
  ['https://firm.hk:8443/tidemark/', 'https://firm.hk:8443/tidemark'],
  ['https://firm.hk/office/', 'https://firm.hk'],
  ['http://firm.hk', null],
  ['firm hk', null],
  ['', null],
])('a release build reads %j as %j', (typed, address) => {
  expect(readServerAddress(typed, false)).toBe(address);
});
