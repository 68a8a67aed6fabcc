import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { toInstant } from '../../../domain/dates';
import type { Case } from '../../../domain/schemas/case';
import type { PhotoSource } from '../../../domain/schemas/photo';
import { useToast } from '../../components/ui';
import { useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useGoTo } from '../../navigation/routes';
import { useText } from '../../text';
import { usePicker } from './usePicker';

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

  return { from, isBusy, sheet, offer: () => setSheet({}), dismiss: () => setSheet(undefined) };
}

export type Capture = ReturnType<typeof useCapture>;
