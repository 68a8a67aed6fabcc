import { v4 as newId } from 'uuid';
import { toInstant } from '../../../domain/dates';
import { WithCase } from '../../components/WithCase';
import { useWorkspace } from '../../hooks/contexts';
import type { ScreenProps } from '../../navigation/routes';
import { Annotator } from './components/Annotator';
import { usePicker } from './usePicker';

export function NewPhotoScreen({ route, navigation }: ScreenProps<'NewPhoto'>) {
  const { caseId, source, takenAt, ...picture } = route.params;
  const { work, now } = useWorkspace();
  const pick = usePicker(caseId);

  async function takeAnother() {
    const [next] = (await pick('camera')).pictures;
    if (next) navigation.setParams({ ...next, takenAt: toInstant(now()) });
    return next !== undefined;
  }

  return (
    <WithCase id={caseId} outlivesCase>
      {({ record }) => (
        <Annotator
          key={picture.uri}
          record={record}
          size={picture}
          uri={picture.uri}
          onSave={annotation =>
            work.addPhotos(record, [{ id: newId(), picture, source, takenAt, ...annotation }])
          }
          onNext={source === 'camera' ? takeAnother : undefined}
        />
      )}
    </WithCase>
  );
}
