import type { MarkRead } from '../../../domain/schemas/alert';
import { alertListReplySchema, unreadReplySchema } from '../../../domain/schemas/replies';
import type { HttpClient } from '../httpClient';

export const getAlerts = (http: HttpClient, params: { unread?: boolean; cursor?: string } = {}) =>
  http.request({ url: '/notifications', params }, alertListReplySchema);

export const postAlertsRead = (http: HttpClient, data: MarkRead, key: string) =>
  http.request({ method: 'POST', url: '/notifications/read', data, key }, unreadReplySchema);
