import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  bulkAssignmentReplySchema,
  overviewSchema,
  type BulkAssignment,
} from '../../../domain/schemas/office';
import {
  importReplySchema,
  type ImportEncoding,
  type ImportOptions,
} from '../../../domain/schemas/spreadsheet';
import type { NamedFile } from '../../device/files';
import { useWorkspace } from '../../hooks/contexts';
import { HEAVY_WORK_PATIENCE } from '../files/hooks';
import { KEPT_OFFLINE, STALE_ON } from '../queryCache';
import { useOnlineWrite } from '../useOnlineWrite';

export function useOverview(enabled: boolean) {
  const { http } = useWorkspace();
  return useQuery({
    ...KEPT_OFFLINE,
    enabled,
    queryKey: [STALE_ON.change, 'overview'],
    queryFn: () => http.request({ url: '/overview' }, overviewSchema),
  });
}

export const useAssignCases = () =>
  useOnlineWrite((http, data: BulkAssignment, key) =>
    http.request({ method: 'POST', url: '/cases/assign', data, key }, bulkAssignmentReplySchema),
  );

export interface ImportRequest {
  file: NamedFile;
  encoding?: ImportEncoding;
  options: ImportOptions;
}

/** Previews the file whenever the request changes, and writes nothing until `confirm`. */
export function useImport(request: ImportRequest) {
  const { http, device } = useWorkspace();

  async function send({ file, encoding, options }: ImportRequest, key?: string) {
    const data = new FormData();
    data.append('options', JSON.stringify(options));
    await device.files.appendTo(data, 'file', file);
    const params = { encoding, dryRun: key === undefined };
    return http.request(
      { method: 'POST', url: '/cases/import', params, data, key, patience: HEAVY_WORK_PATIENCE },
      importReplySchema,
    );
  }

  return {
    preview: useQuery({
      queryKey: ['import', request],
      queryFn: () => send(request),
      placeholderData: keepPreviousData,
      gcTime: 0,
    }),
    confirm: useOnlineWrite((_http, confirmed: ImportRequest, key) => send(confirmed, key)),
  };
}
