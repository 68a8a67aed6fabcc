import { createContext, use, type Context } from 'react';
import { createSelectorHook, useSelector, type ReactReduxContextValue } from 'react-redux';
import type { User } from '../../domain/schemas/user';
import type { Device } from '../device';
import type { AppState } from '../redux/appStore';
import type { UserState } from '../redux/userStore';
import type { Runtime } from '../runtime';
import type { Workspace } from '../runtime/workspace';

export const DeviceContext = createContext<Device | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
export const UserStoreContext = createContext<ReactReduxContextValue | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This hook was called outside its provider');
  return value;
}

export const useDevice = () => useProvided(DeviceContext);
export const useRuntime = () => useProvided(RuntimeContext);
export const useWorkspace = () => useProvided(WorkspaceContext);

export const useAppState = useSelector.withTypes<AppState>();
export const useUserState = createSelectorHook(UserStoreContext).withTypes<UserState>();

export function useUser(): User {
  const { actor } = useWorkspace();
  // The session ends a moment before the user's screens go.
  return useAppState(state => state.session.user) ?? actor;
}

export const useIsAdmin = (): boolean => useWorkspace().actor.role === 'admin';

export const useIsOnline = (): boolean => useUserState(state => state.activity.isOnline);
