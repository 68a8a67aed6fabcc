import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { isOffered } from '../../../../domain/access';
import { problem } from '../../../../domain/problems';
import { noteInputSchema } from '../../../../domain/schemas/note';
import { formatDayAndTime } from '../../../../locales/dateText';
import { useSharedChange } from '../../../api/cases/hooks';
import { TextPrompt } from '../../../components/form/TextPrompt';
import { QueueTag } from '../../../components/QueueTag';
import { Sheet } from '../../../components/Sheet';
import { AppText, Column, InitialsTile, Pill, Row } from '../../../components/ui';
import { useUser } from '../../../hooks/contexts';
import { useText } from '../../../text';
import { entryAbout } from '../pending';
import { CasePart, type PartProps } from './CasePart';

const noteText = noteInputSchema.shape.text.unwrap().min(1, problem('required'));

export function NotesPart({ record, pending, today }: PartProps) {
  const { t } = useText();
  const change = useSharedChange(record);
  const canAdd = isOffered(record, 'addNote', useUser());
  const [draftId, setDraftId] = useState<string>();
  const close = () => setDraftId(undefined);

  return (
    <CasePart
      title={t('notes.title')}
      action={canAdd && { label: t('notes.add'), icon: 'plus', onPress: () => setDraftId(newId()) }}
      emptyText={record.notes.length === 0 && t('notes.none')}
    >
      {[...record.notes].reverse().map(note => (
        <Row key={note.id} top gap="md">
          <InitialsTile name={note.authorName} size={40} />
          <Column grow gap="xs">
            <Row wrap>
              <AppText variant="meta" color="secondary">
                {`${note.authorName} · ${formatDayAndTime(t, note.createdAt, today)}`}
              </AppText>
              <QueueTag entry={entryAbout(pending, note.id)} />
            </Row>
            {note.kind === 'no_access' ? (
              <Row>
                <Pill tone="red" icon="doorClosed" label={t('notes.noAccessLine')} />
              </Row>
            ) : null}
            {note.text ? <AppText selectable>{note.text}</AppText> : null}
          </Column>
        </Row>
      ))}
      {draftId ? (
        <Sheet title={t('notes.add')} onClose={close}>
          <TextPrompt
            multiline
            label={t('notes.field')}
            hint={t('notes.hint')}
            schema={noteText}
            saveLabel={t('common.save')}
            onSave={text => change('addNote', { id: draftId, kind: 'note', text }).then(close)}
          />
        </Sheet>
      ) : null}
    </CasePart>
  );
}
