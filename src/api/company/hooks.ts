import { useQuery } from '@tanstack/react-query';
import { v4 as newId } from 'uuid';
import { companyReplySchema, type CompanyFields } from '../../../domain/schemas/company';
import { useWorkspace } from '../../hooks/contexts';
import { FILE_BYTES, type Call } from '../exchange';
import { useTransitFile } from '../files/hooks';
import { STALE_ON } from '../queryCache';
import { useOnlineWrite } from '../useOnlineWrite';

const COMPANY = [STALE_ON.change, 'company'];

export function useCompany() {
  const { http } = useWorkspace();
  return useQuery({
    queryKey: COMPANY,
    queryFn: async () => (await http.request({ url: '/company' }, companyReplySchema)).company,
    gcTime: 0,
  });
}

export const useSaveCompany = () =>
  useOnlineWrite((http, data: CompanyFields, key) =>
    http.request({ method: 'PUT', url: '/company', data, key }, companyReplySchema),
  );

export function useLogo(logoKey: string | null) {
  const { http, device, queries } = useWorkspace();
  const toFile = useTransitFile();
  const url = '/company/logo';

  const { data: uri } = useQuery({
    queryKey: ['logo', logoKey],
    gcTime: 0,
    async queryFn() {
      if (!logoKey) return null;
      const bytes = await http.request({ url, fileType: 'image/png' }, FILE_BYTES);
      return device.files.uriOf((await toFile({ name: logoKey, type: 'image/png' }, bytes)).path);
    },
  });

  async function send(call: Omit<Call, 'url'>) {
    const { company } = await http.request({ ...call, url, key: newId() }, companyReplySchema);
    queries.setQueryData(COMPANY, company);
  }

  return {
    uri,
    remove: () => send({ method: 'DELETE' }),
    async replace(picture: { uri: string }) {
      const data = new FormData();
      const file = await toFile({ name: 'logo', type: 'application/octet-stream' }, picture);
      await device.files.appendTo(data, 'file', file);
      await send({ method: 'POST', data });
    },
  };
}
