import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { formatMoment } from '../../../locales/dateText';
import { useTransitFile } from '../../api/files/hooks';
import { useConfirm } from '../../components/ui';
import type { NamedFile } from '../../device/files';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { QueueEntry } from '../../redux/queue/entry';
import { useText } from '../../text';
import { describeEntry } from './entryText';

/** What a user can do with work that the server has not taken. */
export function useEntryActions(caseNo: string, entries: QueueEntry[]) {
  const { t } = useText();
  const { system, files } = useDevice();
  const { work, places } = useWorkspace();
  const toFile = useTransitFile();
  const confirm = useConfirm();

  const [share, isSharing] = useAction(async () => {
    const photos: NamedFile[] = [];
    const lines = [caseNo];
    for (const entry of entries) {
      lines.push(`${formatMoment(t, entry.queuedAt)}  ${describeEntry(t, entry)}`);
      if (entry.op !== 'addPhoto') continue;
      const photo = {
        path: places.unsentPhoto(entry.payload.id),
        name: `${entry.payload.id}.jpg`,
        type: 'image/jpeg',
      };
      if (await files.sizeOf(photo.path)) photos.push(photo);
      lines.push(`  ${photo.name}`);
    }
    const text = { name: `${caseNo}.txt`, type: 'text/plain' };
    await system.share([await toFile(text, utf8fromStringLoose(lines.join('\n'))), ...photos]);
  });

  const [discard] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('queue.discardTitle', { count: entries.length, caseNo }),
      body: t('queue.discardBody'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keep'),
      destructive: true,
    });
    if (isConfirmed) await work.discard(entries.map(entry => entry.id));
  });

  return { share, isSharing, discard };
}
