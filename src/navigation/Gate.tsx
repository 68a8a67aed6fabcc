import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import { ConfirmationHost, Page, ToastHost } from '../components/ui';
import { useAppState, useRuntime, UserStoreContext, WorkspaceContext } from '../hooks/contexts';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignedInNavigator } from './SignedInNavigator';

/** Signed out, then Set password, then the tabs. Toasts and sheets go with their user. */
export function Gate() {
  const { subscribe, get } = useRuntime().account.workspace;
  const workspace = useSyncExternalStore(subscribe, get);
  const user = useAppState(state => state.session.user);

  if (!user) return <SignInScreen />;
  if (!workspace) return <Page>{null}</Page>;
  return (
    <WorkspaceContext key={workspace.places.owner} value={workspace}>
      <Provider store={workspace.store} context={UserStoreContext}>
        <QueryClientProvider client={workspace.queries}>
          <ToastHost>
            <ConfirmationHost>
              <BottomSheetModalProvider>
                {user.mustChangePassword ? <SetPasswordScreen /> : <SignedInNavigator />}
              </BottomSheetModalProvider>
            </ConfirmationHost>
          </ToastHost>
        </QueryClientProvider>
      </Provider>
    </WorkspaceContext>
  );
}
