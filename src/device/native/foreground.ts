import { AppState, type AppStateStatus } from 'react-native';
import { createSignal } from '../../signal';

// iOS is "inactive" under a permission prompt or the control centre, with the app still on screen.
const isOnScreen = (state: AppStateStatus) => state === 'active' || state === 'inactive';

export const foreground = createSignal(isOnScreen(AppState.currentState));

AppState.addEventListener('change', state => foreground.set(isOnScreen(state)));

export async function untilOnScreen(): Promise<void> {
  if (foreground.get()) return;
  let unsubscribe: (() => void) | undefined;
  await new Promise<void>(resolve => (unsubscribe = foreground.subscribe(resolve)));
  unsubscribe?.();
}
