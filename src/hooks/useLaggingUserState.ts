import { startTransition, useEffect, useState } from 'react';
import type { UserState } from '../redux/userStore';
import { useWorkspace } from './contexts';

/** Like `useUserState`, but the redraw gives way to whatever the user is doing. */
export function useLaggingUserState<Value>(select: (state: UserState) => Value): Value {
  const { store } = useWorkspace();
  const [value, setValue] = useState(() => select(store.getState()));
  useEffect(() => {
    const follow = () => startTransition(() => setValue(select(store.getState())));
    follow();
    return store.subscribe(follow);
  }, [store, select]);
  return value;
}
