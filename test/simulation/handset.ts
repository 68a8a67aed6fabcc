import { SECOND } from '../../domain/dates';
import * as fates from '../phone/network';
import { newPhone } from '../phone/phone';
import { PASSWORD } from '../support/firm';

const faultsIn = time => ({
  'lost request': fates.requestLost,
  'lost reply': fates.replyLost,
  'no route': fates.noRoute,
  'reply cut off': fates.replyCutOff,
  'late request': deliver => time.sleep(25 * SECOND).then(deliver),
  'doubled request': deliver => deliver().then(deliver),
  'server error': fates.refusedWith('server_error'),
  'server unavailable': fates.refusedWith('unavailable'),
  'expired token': fates.refusedWith('session_expired'),
  'gateway page': fates.foreignPage(502),
  'portal page': fates.foreignPage(200),
  'portal refusal': fates.foreignPage(403),
  'portal JSON': fates.foreignJson(200),
});

/** A phone whose network, disk and clock are as bad as its `troubles` say. */
export function newHandset({ time, dice, backend, note }, name, owner) {
  const faults = faultsIn(time);
  const network = fates.newNetwork(backend, time);
  const clock = { after: time.after, now: () => time.now() + handset.troubles.clockError };
  const phone = newPhone('https://firm.test', { http: network.adapter, clock });
  const pause = usual => time.sleep(dice.below(dice.chance(5) ? 10 * usual : usual));
  let lives = 0;

  network.fate = async deliver => {
    await pause(300);
    const fault = dice.chance(handset.troubles.faultPercent) && dice.pick(Object.keys(faults));
    note(name, fault || 'request');
    const reply = await (faults[fault] ?? fates.arrives)(deliver);
    await pause(300);
    return reply;
  };

  phone.onDiskAccess = async kind => {
    if (kind === 'read') return;
    await pause(60);
    if (phone.hardware.isDiskFull) note(name, 'write on a full disk');
    handset.troubles.writesToLive -= 1;
    if (handset.troubles.writesToLive === 0) handset.kill('kill at a disk write');
  };

  const handset = {
    name,
    owner,
    phone,
    isRunning: false,
    /** Everyone who may have left unsent work on it. */
    users: new Set(),
    troubles: { faultPercent: 0, clockError: 0, writesToLive: Infinity },

    async launch() {
      const life = (lives += 1);
      handset.isRunning = false;
      await phone.launch();
      if (life === lives) handset.isRunning = true;
    },
    kill(reason) {
      note(name, reason);
      phone.kill();
      const life = (lives += 1);
      handset.isRunning = false;
      time.after(dice.below(5 * SECOND), () => life === lives && handset.launch());
    },
    signIn(person) {
      handset.users.add(person);
      return phone.signIn(person.email, PASSWORD);
    },
    /** Ends every trouble but the wrong clock. */
    recover() {
      Object.assign(handset.troubles, { faultPercent: 0, writesToLive: Infinity });
      Object.assign(phone.hardware, { isDiskFull: false, isKeychainLocked: false });
      phone.connected.set(true);
      phone.foreground.set(true);
    },
  };
  return handset;
}
