import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { MINUTE } from '../../../domain/dates';
import type { NamedFile } from '../../device/files';
import type { ChosenFile } from '../../device/system';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { FILE_BYTES } from '../exchange';

/** The server builds reports and reads spreadsheets before it sends a byte. */
export const HEAVY_WORK_PATIENCE = 2 * MINUTE;

type FileName = Omit<NamedFile, 'path'>;

/** Puts content in a file that the share sheet or an upload can take. */
export function useTransitFile() {
  const { device, places } = useWorkspace();
  return async (file: FileName, content: Uint8Array<ArrayBuffer> | Pick<ChosenFile, 'uri'>) => {
    const path = `${places.transitFolder}/${file.name}`;
    await ('uri' in content
      ? device.files.adopt(content.uri, path)
      : device.files.write(path, content));
    return { ...file, path };
  };
}

/** Fetches a file from the server and hands it to the share sheet, or to the browser. */
export function useDownload() {
  const { http, places } = useWorkspace();
  const { system, files } = useDevice();
  const toFile = useTransitFile();
  const [receivedBytes, setReceivedBytes] = useState(0);

  const download = useMutation({
    async mutationFn({ url, params, ...file }: FileName & { url: string; params?: object }) {
      setReceivedBytes(0);
      const call = { url, params, fileType: file.type, patience: HEAVY_WORK_PATIENCE };
      const bytes = await http.request(
        { ...call, onDownloadProgress: setReceivedBytes },
        FILE_BYTES,
      );
      // Cleared now rather than after sharing, when another app may still be reading the file.
      await files.remove(places.transitFolder);
      await system.share([await toFile(file, bytes)]);
    },
  });
  return { ...download, receivedBytes };
}
