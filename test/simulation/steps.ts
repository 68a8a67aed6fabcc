import { isOffered } from '../../domain/access';
import { DAY, HOUR, MINUTE, SECOND, toInstant } from '../../domain/dates';
import { Failure } from '../../src/api/failure';
import { hasFailed } from '../../src/redux/queue/entry';
import { readCase } from '../support/firm';
import { newCase } from '../support/inputs';
import { openEditor } from './siteSteps';

export async function addCase({ dice, admin, caseIds }, assignee) {
  const { body } = await admin.post('/cases', newCase({ id: dice.id(), assigneeId: assignee.id }));
  if (body.case) caseIds.push(body.case.id);
}

/** Each step is `[how often, what happens]`. */
function officeSteps(world) {
  const { time, dice, admin, technicians, caseIds } = world;
  const [id, person] = [dice.pick(caseIds), dice.pick(technicians)];
  const post = (route, body) => admin.post(`/cases/${id}/${route}`, body);
  const setActive = active => admin.patch(`/users/${person.id}`, { active });

  async function review() {
    const { rev, status } = await readCase(admin, id);
    if (status !== 'submitted') {
      return post('findings', { findings: dice.id(), updatedAt: toInstant(time.now()) });
    }
    return dice.chance(70) ? post('return', { comment: 'Once more' }) : post('close', { rev });
  }

  async function deactivate() {
    await setActive(false);
    await time.sleep(dice.below(20 * SECOND));
    await setActive(true);
  }

  return {
    reassignment: [7, () => post('assign', { assigneeId: person.id })],
    review: [5, review],
    cancellation: [1, () => post('cancel', { reason: 'Called off' })],
    'new case': [1, () => addCase(world, person)],
    deactivation: [1, deactivate],
  };
}

function troubleSteps({ time, dice }, handset) {
  const { phone, troubles } = handset;
  const forAWhile = set => () => {
    set(true);
    time.after(dice.below(MINUTE), () => set(false));
  };
  const clockErrors = [0, -5 * MINUTE, 3 * HOUR, -365 * DAY, 365 * DAY];
  return {
    'change of signal': [5, () => (troubles.faultPercent = dice.pick([0, 20, 50, 100]))],
    'airplane mode': [4, forAWhile(isOn => phone.connected.set(!isOn))],
    'app in the background': [2, forAWhile(isOn => phone.foreground.set(!isOn))],
    'full disk': [3, forAWhile(isOn => (phone.hardware.isDiskFull = isOn))],
    'locked Keychain': [1, forAWhile(isOn => (phone.hardware.isKeychainLocked = isOn))],
    'clock change': [3, () => (troubles.clockError = dice.pick(clockErrors))],
    'low memory': [6, () => (troubles.writesToLive = 1 + dice.below(8))],
    'swiped away': [1, () => handset.kill('kill between writes')],
  };
}

function signedOutSteps({ dice, technicians }, handset) {
  const signIn = () =>
    handset.signIn(dice.chance(60) ? handset.owner : dice.pick(technicians)).catch(error => {
      if (!(error instanceof Failure)) throw error;
    });
  return { 'sign-in': [70, signIn] };
}

function signedInSteps(world, handset) {
  const { dice, ledger } = world;
  const { runtime, workspace, queue, view } = handset.phone;
  const { work, actor } = workspace;
  const idsOf = entries => entries.map(entry => entry.id);

  function edit() {
    const held = world.caseIds.map(view);
    const record = dice.pick(held.filter(each => each && isOffered(each, 'saveItem', actor)));
    return record && dice.pick(Object.values(openEditor(world, handset, record)))();
  }

  function discard() {
    const entry = dice.pick([...queue.entries.filter(hasFailed), ...queue.notSent]);
    if (!entry) return undefined;
    const edits = [...queue.entries, ...queue.notSent].filter(
      ({ op, payload }) =>
        entry.op === 'addPhoto' && op === 'editPhoto' && payload.id === entry.payload.id,
    );
    for (const each of [entry, ...edits]) ledger.noteDiscarded(actor.id, each);
    return work.discard([entry.id]);
  }

  return {
    'site work': [70, edit],
    'sign-out': [3, runtime.account.signOut],
    'pull to refresh': [2, () => Promise.allSettled([workspace.refresh()])],
    Retry: [2, () => work.retry()],
    'Send again': [4, () => work.sendAgain(idsOf(queue.notSent.filter(() => dice.chance(80))))],
    Discard: [1, discard],
  };
}

/** Starts one step on one phone or in the office, and does not wait for it. */
export function takeStep(world) {
  const handset = world.dice.pick(world.handsets);
  const stepsOfUser = () =>
    (handset.phone.workspace ? signedInSteps : signedOutSteps)(world, handset);
  const steps = {
    ...officeSteps(world),
    ...troubleSteps(world, handset),
    ...(handset.isRunning && stepsOfUser()),
  };
  const names = Object.entries(steps).flatMap(([name, [weight]]) => Array(weight).fill(name));
  const name = world.dice.pick(names);
  world.note(handset.name, name);
  return steps[name][1]();
}
