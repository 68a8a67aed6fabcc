import assert from 'node:assert/strict';
import { newDice } from '../../dev/dice';
import { MINUTE, SECOND } from '../../domain/dates';
import { POLL_HOLD } from '../../domain/schemas/sync';
import { readCase } from '../support/firm';
import { picture } from '../support/inputs';
import { controlTime, START } from '../support/time';
import * as check from './checks';
import { newHandset } from './handset';
import { newLedger } from './ledger';
import { addCase, takeStep } from './steps';

// Mostly short, for speed, and now and then long enough for troubles to pile up.
const LENGTHS = [15, 15, 15, 25, 25, 70];
const GAPS = [0, 20, 100, 400, SECOND, 3 * SECOND, 15 * SECOND];
// The longest wait between attempts, and then some.
const MINUTES_TO_DRAIN = 12;
// A poll that hangs, then the longest rest between polls.
const TIME_TO_CATCH_UP = 80 * SECOND;

const jpeg = picture().jpeg().toBuffer();

/** Two technicians on three phones, so that one of them edits a case from two at once. */
async function setUp(world) {
  const { backend, dice } = world;
  world.admin = await backend.hire('admin');
  const [first, second] = [await backend.hire('technician'), await backend.hire('technician')];
  world.technicians = [first, second];
  for (const person of [first, first, second]) await addCase(world, person);
  world.handsets = [first, second, first].map((owner, index) =>
    newHandset(world, `phone ${index + 1}`, owner),
  );
  for (const handset of world.handsets) {
    await handset.launch();
    await handset.signIn(handset.owner);
  }
  await world.time.sleep(2 * SECOND);
  for (const { troubles } of world.handsets) troubles.faultPercent = dice.pick([0, 20, 50]);
}

async function storm(world) {
  for (let left = world.dice.pick(LENGTHS); left > 0; left -= 1) {
    Promise.resolve(takeStep(world)).catch(error => world.surprises.push(error));
    await world.time.sleep(world.dice.pick(GAPS));
    world.handsets.forEach(check.assertNothingOfEarlierUsers);
  }
}

/** Nobody presses Retry: the queue must drain by itself. */
async function drain({ time }, { name, phone }) {
  const deadline = time.now() + MINUTES_TO_DRAIN * MINUTE;
  while (check.stillWaiting(phone).length > 0) {
    assert(time.now() < deadline, `${name} never sends its ${check.stillWaiting(phone)[0].op}`);
    await time.sleep(5 * SECOND);
  }
}

async function calm(world) {
  for (const handset of world.handsets) handset.recover();
  await world.time.sleep(TIME_TO_CATCH_UP);
  for (const handset of world.handsets) {
    if (!handset.phone.workspace) await handset.signIn(handset.owner);
    await drain(world, handset);
  }
  await world.time.sleep(POLL_HOLD + 10 * SECOND);
}

const casesOnServer = async ({ admin, caseIds }) =>
  JSON.parse(JSON.stringify(await Promise.all(caseIds.map(id => readCase(admin, id)))));

async function checkPhones(world) {
  const cases = await casesOnServer(world);
  for (const handset of world.handsets) {
    check.assertNoCaseOfAnother(handset, cases);
    check.assertConverged(handset, cases);
    handset.phone.connected.set(false);
    await handset.launch();
    check.assertConverged(handset, cases);
    handset.phone.connected.set(true);
  }
}

/** Everyone comes back to each phone that they used, for the work that they left on it. */
async function checkWork(world) {
  for (const handset of world.handsets) {
    const { phone, users } = handset;
    for (const person of users) {
      if (phone.workspace.actor.id !== person.id) await handset.signIn(person);
      await drain(world, handset);
      for (const entry of check.visibleWork(handset)) {
        world.ledger.noteVisible(person.id, entry);
        world.note(handset.name, 'left as failed or not sent');
      }
    }
  }
  const cases = await casesOnServer(world);
  world.ledger.assertNothingLostOrDoubled(cases);
  check.assertPhotosIntact(world.jpeg, cases);
}

/** Plays one seed's schedule and returns its events. It throws if a promise was broken. */
export async function runSchedule(seed, backendOn) {
  const events = [];
  const world = {
    jpeg: await jpeg,
    dice: newDice(seed),
    ledger: newLedger(),
    caseIds: [],
    surprises: [],
  };
  const time = controlTime();
  const note = (who, what) => void events.push({ at: time.now() - START, who, what });
  try {
    Object.assign(world, { time, note, backend: backendOn(time) });
    for (const phase of [setUp, storm, calm, checkPhones, checkWork]) {
      await time.until(phase(world));
      assert.ifError(world.surprises[0]);
    }
    return events;
  } catch (cause) {
    throw Object.assign(new Error(`Seed ${seed}: ${cause.message}`, { cause }), { events });
  } finally {
    for (const { phone } of world.handsets ?? []) phone.kill();
    await time.pass(0);
    time.restore();
  }
}
