import { useInfiniteQuery } from '@tanstack/react-query';
import { v4 as newId } from 'uuid';
import type { MarkRead } from '../../../domain/schemas/alert';
import { useWorkspace } from '../../hooks/contexts';
import { linkUpdated } from '../../redux/link/slice';
import { KEPT_OFFLINE, STALE_ON } from '../queryCache';
import { getAlerts, postAlertsRead } from './requests';

export function useAlertPages(unread: boolean) {
  const { http } = useWorkspace();
  return useInfiniteQuery({
    ...KEPT_OFFLINE,
    queryKey: [STALE_ON.alert, unread],
    queryFn: ({ pageParam }) => getAlerts(http, { unread, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });
}

export function useMarkRead() {
  const { http, queries, store } = useWorkspace();
  return async (which: MarkRead) => {
    store.dispatch(linkUpdated(await postAlertsRead(http, which, newId())));
    await queries.invalidateQueries({ queryKey: [STALE_ON.alert] });
  };
}
