import { useMemo, useState } from 'react';
import { v4 as newId } from 'uuid';
import { toInstant } from '../../../domain/dates';
import { Refusal } from '../../../domain/errors';
import type { Case } from '../../../domain/schemas/case';
import { MAX_PHOTOS, type PhotoSource } from '../../../domain/schemas/photo';
import { useToast } from '../../components/ui';
import type { Picture } from '../../device/camera';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useGoTo } from '../../navigation/routes';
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

/** Adding photos from Case detail. One goes on to Annotate; several are saved, to be marked later. */
export function useCapture(record: Case) {
  const { t } = useText();
  const { work, now } = useWorkspace();
  const goTo = useGoTo();
  const toast = useToast();
  const pick = usePicker(record.id);
  const [sheet, setSheet] = useState<{ denied?: PhotoSource }>();

  const [from, isBusy] = useAction(async (source: PhotoSource) => {
    setSheet(undefined);
    const { status, pictures, unreadable } = await pick(source);
    if (status === 'denied') return setSheet({ denied: source });

    // A millisecond apart, so that they keep the order in which they were chosen.
    const firstTakenAt = now() - pictures.length;
    const photos = pictures.map((picture, index) => {
      const takenAt = toInstant(firstTakenAt + index);
      return { id: newId(), picture, source, takenAt, annotations: [] };
    });
    const [first, second] = photos;
    if (second) {
      await work.addPhotos(record, photos);
      toast({ text: t('photos.added', { total: photos.length }) });
    } else if (first) {
      goTo.screen('NewPhoto', {
        caseId: record.id,
        ...first.picture,
        source,
        takenAt: first.takenAt,
      });
    }
    if (unreadable > 0)
      toast({ text: t('photos.unreadable', { count: unreadable }), isError: true });
  });

  return useMemo(
    () => ({ from, isBusy, sheet, offer: () => setSheet({}), dismiss: () => setSheet(undefined) }),
    [from, isBusy, sheet],
  );
}

export type Capture = ReturnType<typeof useCapture>;
