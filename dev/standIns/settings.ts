import { createSignal } from '../../src/signal';

export const STAND_IN_CHOICES = {
  layout: ['phone', 'desk'],
  airplane: ['off', 'on'],
  location: ['allowed', 'poor', 'silent', 'refused'],
  camera: ['allowed', 'refused'],
  library: ['allowed', 'refused'],
  notifications: ['allowed', 'refused'],
} as const;

export type StandInSettings = {
  [Name in keyof typeof STAND_IN_CHOICES]: (typeof STAND_IN_CHOICES)[Name][number];
};

const KEY = 'stand-ins';

/** Kept for the tab, so that a reload in airplane mode stays in it. */
export const standInSettings = createSignal<StandInSettings>({
  ...Object.fromEntries(Object.entries(STAND_IN_CHOICES).map(([name, [first]]) => [name, first])),
  ...JSON.parse(sessionStorage.getItem(KEY) ?? '{}'),
});

export function setStandIns(change: Partial<StandInSettings>): void {
  standInSettings.set({ ...standInSettings.get(), ...change });
  sessionStorage.setItem(KEY, JSON.stringify(standInSettings.get()));
}
