import {
  caseDownloadReplySchema,
  healthReplySchema,
  POLL_HOLD,
  syncStateSchema,
} from '../../../domain/schemas/sync';
import { exchange, PATIENCE, type Link } from '../exchange';
import type { HttpClient } from '../httpClient';

/** With `since`, the server holds the request until something changes. */
export const getSyncState = (http: HttpClient, since?: string, signal?: AbortSignal) =>
  http.request(
    { url: '/sync', params: { since }, patience: PATIENCE + (since ? POLL_HOLD : 0), signal },
    syncStateSchema,
  );

/** Cases that the user may not read are left out. */
export const downloadCases = (http: HttpClient, ids: string[]) =>
  http.request({ method: 'POST', url: '/sync/cases', data: { ids } }, caseDownloadReplySchema);

export const getHealth = (link: Link) => exchange(link, { url: '/health' }, healthReplySchema);
