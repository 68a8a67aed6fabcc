import { v4 as newId } from 'uuid';
import {
  newStaffReplySchema,
  staffListReplySchema,
  temporaryPasswordReplySchema,
  userReplySchema,
} from '../../../domain/schemas/replies';
import type { NewStaff, StaffEdit } from '../../../domain/schemas/user';
import { asFailure } from '../failure';
import type { HttpClient } from '../httpClient';

export const getStaff = (http: HttpClient) => http.request({ url: '/users' }, staffListReplySchema);

export const patchStaff = (
  http: HttpClient,
  { id, ...data }: StaffEdit & { id: string },
  key: string,
) => http.request({ method: 'PATCH', url: `/users/${id}`, data, key }, userReplySchema);

// A replay has no password: the one in the lost reply was never seen, so a new one replaces it.

export async function postPasswordReset(
  http: HttpClient,
  id: string,
  key: string,
): Promise<string> {
  const call = { method: 'POST', url: `/users/${id}/password-reset`, data: {}, key } as const;
  const { temporaryPassword } = await http.request(call, temporaryPasswordReplySchema);
  return temporaryPassword ?? postPasswordReset(http, id, newId());
}

export async function postStaff(http: HttpClient, data: NewStaff, key: string): Promise<string> {
  try {
    const reply = await http.request(
      { method: 'POST', url: '/users', data, key },
      newStaffReplySchema,
    );
    if (reply.temporaryPassword) return reply.temporaryPassword;
  } catch (error) {
    if (asFailure(error).code !== 'already_exists') throw error;
    // The form was changed after its first reply was lost.
    await patchStaff(http, data, newId());
  }
  return postPasswordReset(http, data.id, newId());
}
