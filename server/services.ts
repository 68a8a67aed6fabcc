import type { FindSession } from './auth/sessions';
import type { Database } from './db/connection';
import type { PhotoStore } from './photos/photoStore';
import type { ChangeFeed } from './sync/changeFeed';

/** Everything that a route needs from outside itself. */
export interface Services {
  db: Database;
  photoStore: PhotoStore;
  feed: ChangeFeed;
  findSession: FindSession;
  /** Milliseconds since 1970. */
  now: () => number;
}
