import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const COMPILE = `require('@babel/core').transformFileSync('src/device/native/build.ts').code`;

async function compiledForRelease(TIDEMARK_SERVER_URL) {
  const env = { ...process.env, BABEL_ENV: 'production', TIDEMARK_SERVER_URL };
  return (await promisify(execFile)(process.execPath, ['--print', COMPILE], { env })).stdout;
}

test("the server's address is written into a release", async () => {
  const code = await compiledForRelease('https://cases.example.com/');
  expect(code).toContain('"https://cases.example.com"');
  expect(code).not.toContain('__TIDEMARK');
});

test.each(['http://cases.example.com', 'cases.example.com'])('a release refuses %s', address =>
  expect(compiledForRelease(address)).rejects.toThrow('needs an https://'),
);
