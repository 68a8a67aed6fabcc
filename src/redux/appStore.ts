import { configureStore, Tuple } from '@reduxjs/toolkit';
import type { Disk } from './disk';
import { loadSlice, startPersisting } from './persistence';
import { preferencesSchema, preferencesSlice } from './preferences/slice';
import { sessionSlice, sessionStateSchema } from './session/slice';

/** What belongs to the device rather than to one user: who is signed in, and the language. */
export async function openAppStore(disk: Disk) {
  const [session, preferences] = await Promise.all([
    loadSlice(disk, 'session', sessionSlice.reducer, sessionStateSchema.parse),
    loadSlice(disk, 'preferences', preferencesSlice.reducer, preferencesSchema.parse),
  ]);
  const store = configureStore({
    reducer: { session: session.reducer, preferences: preferences.reducer },
    middleware: () => new Tuple(),
    devTools: false,
  });
  return { ...store, ...(await startPersisting(store, [session, preferences])) };
}

export type AppStore = Awaited<ReturnType<typeof openAppStore>>;
export type AppState = ReturnType<AppStore['getState']>;
