import { useBestPhotoUri } from '../../api/photos/hooks';
import { changedFields } from '../../components/form/changedFields';
import { useWorkspace } from '../../hooks/contexts';
import type { ScreenProps } from '../../navigation/routes';
import { Annotator } from './components/Annotator';
import { WithPhoto, type PhotoInCase } from './components/WithPhoto';

function Remarker({
  record,
  photo,
  index,
  onShow,
}: PhotoInCase & { onShow: (photoId: string) => void }) {
  const { work } = useWorkspace();
  const next = record.photos[index + 1];

  async function showNext() {
    if (next) onShow(next.id);
    return next !== undefined;
  }

  return (
    <Annotator
      record={record}
      size={photo}
      uri={useBestPhotoUri(photo)}
      saved={photo}
      onSave={annotation =>
        work.save(record, updatedAt => [
          {
            op: 'editPhoto',
            payload: { id: photo.id, ...changedFields(photo, annotation), updatedAt },
          },
        ])
      }
      onNext={next && showNext}
    />
  );
}

export const MarkPhotoScreen = ({ route, navigation }: ScreenProps<'MarkPhoto'>) => (
  <WithPhoto {...route.params} outlivesCase>
    {found => (
      <Remarker
        key={found.photo.id}
        {...found}
        onShow={photoId => navigation.setParams({ photoId })}
      />
    )}
  </WithPhoto>
);
