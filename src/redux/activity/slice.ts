import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What is happening on the network right now. None of it is stored. */
export const activitySlice = createSlice({
  name: 'activity',
  initialState: {
    /** False with no network, and after a request that did not reach the server. */
    isOnline: true,
    /** The fraction sent of each queue entry in flight. */
    sending: {} as Record<string, number>,
  },
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    sendingProgressed(state, { payload }: PayloadAction<{ id: string; fraction: number }>) {
      state.sending[payload.id] = payload.fraction;
    },
    sendingEnded(state, { payload }: PayloadAction<string>) {
      delete state.sending[payload];
    },
  },
});

export const { reachabilityChanged, sendingProgressed, sendingEnded } = activitySlice.actions;
