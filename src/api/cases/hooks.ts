import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { momentAfter, toInstant } from '../../../domain/dates';
import type { CaseSummary } from '../../../domain/schemas/case';
import type { CaseListQuery } from '../../../domain/schemas/caseFilter';
import type { NewCase } from '../../../domain/schemas/caseInput';
import type { ChangeOp, Payloads, SiteChange } from '../../../domain/schemas/change';
import { caseReplySchema, type CaseListReply } from '../../../domain/schemas/replies';
import { useUserState, useWorkspace } from '../../hooks/contexts';
import type { HttpClient } from '../httpClient';
import { KEPT_OFFLINE, STALE_ON } from '../queryCache';
import { useOnlineWrite } from '../useOnlineWrite';
import { changeCall, getCases, postCase } from './requests';

const LISTS = [STALE_ON.change, 'cases'];

const pagesOf = (http: HttpClient, query: Partial<CaseListQuery>) =>
  infiniteQueryOptions({
    ...(!query.q && KEPT_OFFLINE),
    queryKey: [...LISTS, query],
    queryFn: ({ pageParam, signal }) =>
      getCases(
        http,
        { ...query, ...(pageParam ? { cursor: pageParam, limit: 100 } : { limit: 20 }) },
        signal,
      ),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
  });

export function useCasePages(query: Partial<CaseListQuery>, enabled: boolean) {
  const { http } = useWorkspace();
  return useInfiniteQuery({ ...pagesOf(http, query), enabled, placeholderData: keepPreviousData });
}

/** Sends a list's request now, rather than once the screen that shows it has been drawn. */
export function usePrefetchCases() {
  const { http, queries } = useWorkspace();
  return (query: Partial<CaseListQuery>) =>
    void queries.prefetchInfiniteQuery(pagesOf(http, query));
}

export const useListedCase = (id: string): CaseSummary | undefined =>
  useWorkspace()
    .queries.getQueriesData<InfiniteData<CaseListReply>>({ queryKey: LISTS })
    .flatMap(([, data]) => data?.pages.flatMap(page => page.cases) ?? [])
    .find(row => row.id === id);

/** The case with the user's unsent work laid over it, kept current while the caller is mounted. */
export function useWorkingCase(id: string) {
  const { download, selectCases } = useWorkspace();
  useEffect(() => download.watch(id), [download, id]);
  const working = useUserState(state => selectCases(state).get(id));
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['opening', id],
    queryFn: () => download.open(id).then(() => null),
    gcTime: 0,
    // A held case is on screen already, and its refresh arrives through the store.
    notifyOnChangeProps: working ? [] : 'all',
  });
  return { working, error, isLoading: isFetching, retry: () => void refetch() };
}

export function useCreateCase() {
  const { shelf, now } = useWorkspace();
  return useOnlineWrite(async (http, input: NewCase, key) => {
    const reply = await postCase(http, { ...input, updatedAt: toInstant(now()) }, key);
    await shelf.receive([reply.case]);
    return reply.case;
  });
}

/** An administrator's change, sent at once with the body that its route takes. */
export function useOfficeChange(record: Pick<CaseSummary, 'id' | 'updatedAt'>) {
  const { shelf, now } = useWorkspace();
  const write = useOnlineWrite(async (http, [op, body]: [ChangeOp, object], key) => {
    const updatedAt = toInstant(momentAfter([record.updatedAt], now()));
    const reply = await http.request(
      changeCall(record.id, op, { ...body, updatedAt }, key),
      caseReplySchema,
    );
    await shelf.receive([reply.case]);
  });
  return (op: ChangeOp, body: object) => write([op, body]);
}

type SharedOp = 'addNote' | 'saveFindings';

/** For what both roles write: a technician's is queued, and an administrator's sent at once. */
export function useSharedChange(record: CaseSummary) {
  const { actor, work } = useWorkspace();
  const sendNow = useOfficeChange(record);
  return <Op extends SharedOp>(op: Op, fields: Omit<Payloads[Op], 'updatedAt'>) =>
    actor.role === 'admin'
      ? sendNow(op, fields)
      : work.save(record, updatedAt => [{ op, payload: { ...fields, updatedAt } } as SiteChange]);
}

export function useNextToReview() {
  const { http } = useWorkspace();
  return async (assigneeId?: string) =>
    (await getCases(http, { status: 'submitted', assigneeId, limit: 1 })).cases[0];
}
