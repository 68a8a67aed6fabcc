import type { Locator } from '../../src/device/location';
import { standInSettings } from './settings';

const MONG_KOK = { lat: 22.31931, lng: 114.16936 };

export const standInLocator: Locator = {
  locate: () =>
    new Promise(resolve => {
      const { location } = standInSettings.get();
      if (location === 'silent') return;
      if (location === 'refused') return resolve({ status: 'denied' });
      const accuracyM = location === 'poor' ? 350 : 12;
      setTimeout(
        () => resolve({ status: 'recorded', ...MONG_KOK, accuracyM, takenAt: Date.now() }),
        400,
      );
    }),
};
