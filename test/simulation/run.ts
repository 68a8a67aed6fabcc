import { parseArgs } from 'node:util';
import { z } from 'zod';
import { loadEnvFile } from '../../server/config';
import { memoryBackend, realBackendInControlledTime } from '../memoryServer/backends';
import { startTestServer } from '../support/server';
import { runSchedule } from './schedule';

const text = { type: 'string' };
const count = z.coerce.number().int().min(0);
const options = z
  .object({
    memory: count.default(10_000),
    real: count.default(200),
    seed: count.default(1),
    events: z.boolean().default(false),
  })
  .parse(
    parseArgs({ options: { memory: text, real: text, seed: text, events: { type: 'boolean' } } })
      .values,
  );

async function play(title, schedules, backendOn) {
  const tally = {};
  let failures = 0;
  for (let seed = options.seed; seed < options.seed + schedules; seed += 1) {
    const events = await runSchedule(seed, backendOn).catch(error => {
      console.error(options.events ? error.cause : error.message);
      failures += 1;
      return error.events;
    });
    for (const { at, who, what } of events) {
      tally[what] = (tally[what] ?? 0) + 1;
      if (options.events) console.log(`${at} ms, ${who}: ${what}`);
    }
  }
  console.table(Object.fromEntries(Object.entries(tally).sort()));
  console.log(`${title}: ${schedules} schedules, ${failures} failed`);
  if (failures > 0) process.exitCode = 1;
}

async function main() {
  if (options.memory > 0) await play('In-memory server', options.memory, memoryBackend);
  if (options.real === 0) return;
  loadEnvFile();
  // Hours of controlled time pass in a real minute.
  const server = await startTestServer({
    REQUESTS_PER_MINUTE: '1000000',
    SIGN_INS_PER_MINUTE: '1000000',
  });
  await play('Real server', options.real, time => realBackendInControlledTime(server, time));
  await server.stop();
}

void main();
