import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { userSchema, type User } from '../../../domain/schemas/user';

export const sessionStateSchema = z.object({
  /** Kept after sign-out, to fill the Server field in. */
  serverUrl: z.string().catch(''),
  user: userSchema.nullable().catch(null),
  /** The error code with which the server ended the last session. */
  endedBecause: z.string().nullable().catch(null),
});

export const sessionSlice = createSlice({
  name: 'session',
  initialState: sessionStateSchema.parse({}),
  reducers: {
    signedIn(state, { payload }: PayloadAction<{ serverUrl: string; user: User }>) {
      return { ...state, ...payload, endedBecause: null };
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      // Field by field, so that an identical copy changes nothing.
      if (state.user?.id === payload.id) Object.assign(state.user, payload);
    },
    signedOut(state, { payload }: PayloadAction<string | null>) {
      state.user = null;
      state.endedBecause = payload;
    },
  },
});

export const { signedIn, userChanged, signedOut } = sessionSlice.actions;
