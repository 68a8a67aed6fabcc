import { expect, test } from 'vitest';
import { apiBesideMetro } from './metroHost';

test.each([
  ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:3000'],
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
  ['http://192.168.1.20:8082/index.bundle', 'http://192.168.1.20:3000'],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:3000'],
  ['file:///Tidemark.app/main.jsbundle', null],
  ['assets://index.android.bundle', null],
])('code from %s looks for the API at %s', (bundleUrl, api) => {
  expect(apiBesideMetro(bundleUrl)).toBe(api);
});
