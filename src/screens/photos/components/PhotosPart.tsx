import { memo } from 'react';
import { View } from 'react-native';
import { hongKongDate } from '../../../../domain/dates';
import { MAX_PHOTOS, type Photo } from '../../../../domain/schemas/photo';
import { QueueTag } from '../../../components/QueueTag';
import { Tappable } from '../../../components/ui';
import { useKeys } from '../../../hooks/useKeys';
import { useGoTo } from '../../../navigation/routes';
import type { QueueEntry } from '../../../redux/queue/entry';
import { useText } from '../../../text';
import { CasePart, type PartProps } from '../../caseDetail/components/CasePart';
import { VisitGroups } from '../../caseDetail/components/VisitGroups';
import { entryAbout } from '../../caseDetail/pending';
import type { Capture } from '../useCapture';
import { gridStyles } from './gridStyles';
import { SourceTiles } from './SourceTiles';
import { Thumbnail } from './Thumbnail';

interface CellProps {
  photo: Photo;
  label: string;
  entry?: QueueEntry;
  onOpen: (photo: Photo) => void;
}

const Cell = memo(function Cell({ photo, label, entry, onOpen }: CellProps) {
  return (
    <Tappable
      aria-label={`${label} ${photo.caption}`.trim()}
      onPress={() => onOpen(photo)}
      style={gridStyles.cell}
    >
      <Thumbnail photo={photo} />
      {entry ? (
        <View style={gridStyles.badge}>
          <QueueTag compact entry={entry} />
        </View>
      ) : null}
    </Tappable>
  );
});

export function PhotosPart({
  record,
  pending,
  today,
  canEdit,
  capture,
}: PartProps & { capture: Capture }) {
  const { t } = useText();
  const goTo = useGoTo();
  const { id: caseId, photos } = record;
  const open = (photo?: Photo) => photo && goTo.screen('Photo', { caseId, photoId: photo.id });
  useKeys({ ArrowRight: () => open(photos[0]), ArrowLeft: () => open(photos.at(-1)) });
  const hasOneToday = photos.some(photo => hongKongDate(photo.takenAt) === today);

  return (
    <CasePart
      title={t('photos.title')}
      count={`${photos.length} / ${MAX_PHOTOS}`}
      action={canEdit && { label: t('photos.add'), icon: 'plus', onPress: capture.offer }}
      emptyText={photos.length === 0 && !canEdit && t('photos.none')}
    >
      {canEdit && !hasOneToday ? <SourceTiles capture={capture} /> : null}
      <VisitGroups record={record} today={today} collection="photos">
        {visit => (
          <View style={gridStyles.grid}>
            {visit.photos.map(photo => (
              <Cell
                key={photo.id}
                photo={photo}
                label={t('photos.numbered', { number: photos.indexOf(photo) + 1 })}
                entry={entryAbout(pending, photo.id)}
                onOpen={open}
              />
            ))}
          </View>
        )}
      </VisitGroups>
    </CasePart>
  );
}
