import { fileURLToPath, pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { pathOfUri, uriOfPath } from './fileUris';

test.each(['/files/a.jpg', '/Application Support/太古城 #2 100%?.pdf', '/files/full-a%2Fb.jpg'])(
  '%s keeps its name as an address, and back',
  path => {
    expect(fileURLToPath(uriOfPath(path))).toBe(path);
    expect(pathOfUri(pathToFileURL(path).href)).toBe(path);
    expect(pathOfUri(path)).toBe(path);
  },
);
