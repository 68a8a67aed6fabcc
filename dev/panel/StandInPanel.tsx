import { useState, useSyncExternalStore } from 'react';
import { describeFailure } from '../../src/api/failure';
import type { Device } from '../../src/device';
import { runtimeOf } from '../../src/runtime';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import {
  setStandIns,
  STAND_IN_CHOICES,
  standInSettings,
  type StandInSettings,
} from '../standIns/settings';

const LEGENDS: Record<keyof StandInSettings, string> = {
  layout: 'Layout',
  airplane: 'Airplane mode',
  location: 'GPS',
  camera: 'Camera permission',
  library: 'Library permission',
  notifications: 'Notification permission',
};

export function StandInPanel({ device }: { device: Device }) {
  const settings = useSyncExternalStore(standInSettings.subscribe, standInSettings.get);
  const [failure, setFailure] = useState('');

  async function switchTo(email: string) {
    const { account, translations } = await runtimeOf(device);
    setFailure('');
    await account
      .signIn({ serverUrl: device.build.serverUrl ?? '', email, password: TEST_PASSWORD })
      .catch(error => setFailure(describeFailure(translations.t, error)));
  }

  return (
    <aside className="panel" lang="en" aria-label="Stand-ins">
      <fieldset className="logins">
        <legend>Test users</legend>
        {TEST_LOGINS.map(({ name, email, role }) => (
          <button key={email} onClick={() => switchTo(email)}>
            {name} <small>{role}</small>
          </button>
        ))}
        {failure ? <p role="alert">{failure}</p> : null}
      </fieldset>
      {(Object.keys(LEGENDS) as (keyof StandInSettings)[]).map(name => (
        <fieldset key={name}>
          <legend>{LEGENDS[name]}</legend>
          {STAND_IN_CHOICES[name].map(value => (
            <label key={value}>
              <input
                type="radio"
                name={name}
                checked={settings[name] === value}
                onChange={() => setStandIns({ [name]: value })}
              />
              {value}
            </label>
          ))}
        </fieldset>
      ))}
      <p>Each tab is a separate phone. Open another to watch changes arrive.</p>
    </aside>
  );
}
