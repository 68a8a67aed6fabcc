import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** What the app last learnt from its server, beside the cases. */
export const linkStateSchema = z.object({
  /** Null until the first download has finished. */
  epoch: z.string().nullable().catch(null),
  /** The server's clock less the device's. */
  clockOffset: z.number().catch(0),
  closedCount: z.number().catch(0),
  unread: z.number().catch(0),
  /** Alerts that the system has already shown, and reminders that it is going to, with their times. */
  shownAlerts: z.array(z.string()).catch([]),
  scheduledAlerts: z.record(z.string(), z.number()).catch({}),
});

export type LinkState = z.infer<typeof linkStateSchema>;

export const linkSlice = createSlice({
  name: 'link',
  initialState: linkStateSchema.parse({}),
  reducers: {
    linkUpdated(state, { payload }: PayloadAction<Partial<LinkState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { linkUpdated } = linkSlice.actions;
