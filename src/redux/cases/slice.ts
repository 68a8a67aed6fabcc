import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Case } from '../../../domain/schemas/case';

export type HeldCases = Record<string, Case>;

/** The server's last copy of each case. Unsent work is never written into it. */
export const casesSlice = createSlice({
  name: 'cases',
  initialState: {} as HeldCases,
  reducers: {
    casesReceived(state, { payload }: PayloadAction<Case[]>) {
      for (const record of payload) state[record.id] = Object.freeze(record);
    },
    casesForgotten(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) delete state[id];
    },
  },
});

export const { casesReceived, casesForgotten } = casesSlice.actions;
