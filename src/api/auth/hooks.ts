import type { PasswordChange } from '../../../domain/schemas/user';
import { useRuntime, useWorkspace } from '../../hooks/contexts';
import { useOnlineWrite } from '../useOnlineWrite';

export function useChangePassword() {
  const { account } = useRuntime();
  const workspace = useWorkspace();
  return useOnlineWrite((_http, change: PasswordChange, key) =>
    account.changePassword(workspace, change, key),
  );
}
