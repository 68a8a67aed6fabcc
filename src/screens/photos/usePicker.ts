import { Refusal } from '../../../domain/errors';
import { MAX_PHOTOS, type PhotoSource } from '../../../domain/schemas/photo';
import { useToast } from '../../components/ui';
import type { Picture } from '../../device/camera';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { useText } from '../../text';

/** Opens the camera or the library, once there is room. Queued photos count towards the limit. */
export function usePicker(caseId: string) {
  const { t } = useText();
  const { camera } = useDevice();
  const { selectCases, store } = useWorkspace();
  const toast = useToast();

  return async (source: PhotoSource) => {
    const held = selectCases(store.getState()).get(caseId)?.record.photos.length ?? 0;
    if (held >= MAX_PHOTOS) throw new Refusal('photo_limit');
    const result = await camera.pick(source, MAX_PHOTOS - held);
    if (result.status === 'failed') toast({ text: t(`photos.failed.${source}`), isError: true });
    return { pictures: [] as Picture[], unreadable: 0, ...result };
  };
}
