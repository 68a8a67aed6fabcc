import { v5 as idFromName } from 'uuid';

/** Copies of the server's data. A sign-out removes everything under these two. */
export const SAVED_KEYS = 'saved:';
export const SAVED_FOLDER = 'saved';

/** Where one user of one server keeps things on this device. A stored format. */
export function placesFor(serverUrl: string, userId: string) {
  const owner = idFromName(`${serverUrl}/users/${userId}`, idFromName.URL);
  const unsentFolder = `unsent/${owner}`;
  return {
    owner,
    keys: {
      queue: `queue:${owner}`,
      link: `${SAVED_KEYS}${owner}:link`,
      queries: `${SAVED_KEYS}${owner}:queries`,
      cases: `${SAVED_KEYS}${owner}:case:`,
    },
    unsentFolder,
    unsentPhoto: (photoId: string) => `${unsentFolder}/${photoId}.jpg`,
    photoFolder: `${SAVED_FOLDER}/${owner}/photos`,
    /** For files on their way to the share sheet or to the server. */
    transitFolder: `${SAVED_FOLDER}/${owner}/transit`,
  };
}

export type Places = ReturnType<typeof placesFor>;
