import { useQuery } from '@tanstack/react-query';
import { isAssignable } from '../../../domain/changes/statusRules';
import { useIsAdmin, useWorkspace } from '../../hooks/contexts';
import { KEPT_OFFLINE, STALE_ON } from '../queryCache';
import { useOnlineWrite } from '../useOnlineWrite';
import { getStaff, patchStaff, postPasswordReset, postStaff } from './requests';

export function useStaff() {
  const { http } = useWorkspace();
  return useQuery({
    ...KEPT_OFFLINE,
    enabled: useIsAdmin(),
    queryKey: [STALE_ON.change, 'staff'],
    queryFn: async () => (await getStaff(http)).users,
  });
}

export const useAssignableStaff = () => useStaff().data?.filter(isAssignable) ?? [];

export const useAddStaff = () => useOnlineWrite(postStaff);
export const useEditStaff = () => useOnlineWrite(patchStaff);
export const useNewTemporaryPassword = () => useOnlineWrite(postPasswordReset);
