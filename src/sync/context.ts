import type { Actor } from '../../domain/schemas/user';
import type { HttpClient } from '../api/httpClient';
import type { CoreDevice } from '../device';
import type { Disk } from '../redux/disk';
import type { UserStore } from '../redux/userStore';
import type { Places } from './places';

/** What every part of one user's sync shares. */
export interface SyncContext {
  device: CoreDevice;
  disk: Disk;
  places: Places;
  store: UserStore;
  http: HttpClient;
  actor: Actor;
  /** The device's clock, corrected by the last known difference from the server's. */
  now: () => number;
}
