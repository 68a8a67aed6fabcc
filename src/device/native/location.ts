import Geolocation from 'react-native-geolocation-service';
import type { Locator } from '../location';
import { findPosition } from './locationResults';
import { askFor } from './permissions';

export const location: Locator = {
  async locate() {
    const access = await askFor('location');
    return access === 'allowed' ? findPosition(Geolocation.getCurrentPosition) : { status: access };
  },
};
