import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { buildServer } from '../../scripts/buildServer';

/** The production server, without the office's pages, in a folder that no `.env` reaches. */
export async function buildInstallation() {
  const folder = await mkdtemp(join(tmpdir(), 'tidemark-built-'));
  await symlink(resolve('node_modules'), join(folder, 'node_modules'));
  await copyFile('package.json', join(folder, 'package.json'));
  await buildServer(join(folder, 'dist/server'));
  await mkdir(join(folder, 'dist/office'));
  return { folder, remove: () => rm(folder, { recursive: true }) };
}

const SYSTEM_SETTINGS = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PATH|HOME|PG\w+)$/.test(name)),
);

/** Starts a program with these settings and none of the developer's. `lines` is all that it prints. */
export function launch(folder, [program, ...args], settings) {
  const child = spawn(program, args, { cwd: folder, env: { ...SYSTEM_SETTINGS, ...settings } });
  const lines = [];
  const [output] = [child.stdout, child.stderr].map(stream =>
    createInterface(stream).on('line', line => lines.push(line)),
  );
  const ended = once(child, 'close').then(([code]) => ({ code, lines }));
  return { child, lines, output, ended };
}

export const SERVER_COMMAND = [process.execPath, 'dist/server/main.mjs'];

/** Resolves once the server listens. */
export async function launchServer(folder, settings, command = SERVER_COMMAND) {
  const { child, lines, output, ended } = launch(folder, command, settings);
  const { url, pid } = await new Promise((ready, fail) => {
    output.on('line', line => line.includes('"msg":"ready"') && ready(JSON.parse(line)));
    ended.then(() => fail(new Error(lines.join('\n'))), fail);
  });
  function stop(signal = 'SIGTERM') {
    if (child.exitCode === null && child.signalCode === null) process.kill(pid, signal);
    return ended;
  }
  return { url, pid, lines, stop };
}
