import { z } from 'zod';
import { SECOND } from '../../../domain/dates';
import { signInReplySchema, userReplySchema } from '../../../domain/schemas/replies';
import type { PasswordChange } from '../../../domain/schemas/user';
import { exchange, type Link } from '../exchange';
import type { HttpClient } from '../httpClient';

export const postSignIn = (link: Link, data: { email: string; password: string }) =>
  exchange(link, { method: 'POST', url: '/auth/login', data }, signInReplySchema);

export const postPassword = (http: HttpClient, data: PasswordChange, key: string) =>
  http.request({ method: 'POST', url: '/auth/password', data, key }, userReplySchema);

export const putPushToken = (http: HttpClient, pushToken: string | null) =>
  http.request({ method: 'PUT', url: '/auth/push-token', data: { pushToken } }, userReplySchema);

export const postSignOut = (http: HttpClient) =>
  http.request(
    { method: 'POST', url: '/auth/logout', data: {}, patience: 3 * SECOND },
    z.unknown(),
  );
