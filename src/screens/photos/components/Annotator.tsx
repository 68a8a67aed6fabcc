import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Size } from '../../../../domain/marks';
import { isReading } from '../../../../domain/readings';
import type { Case } from '../../../../domain/schemas/case';
import { captionSchema, markTextSchema, type Photo } from '../../../../domain/schemas/photo';
import { TextPrompt } from '../../../components/form/TextPrompt';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { Sheet } from '../../../components/Sheet';
import {
  AppText,
  Button,
  ButtonRow,
  Chip,
  ChipRow,
  Labelled,
  Page,
  PageFooter,
  pageStyles,
  Row,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';
import { summariseItem } from '../../items/itemText';
import { useMarkEditor } from '../useMarkEditor';
import { DarkBar, DarkButton } from './DarkBar';
import { MarkTools } from './MarkTools';
import { PhotoStage } from './PhotoStage';

const READINGS_OFFERED = 12;

export type Annotation = Pick<Photo, 'annotations' | 'caption'>;

interface Props {
  record: Case;
  size: Size;
  uri?: string | null;
  /** What the photo already has. Absent for a photo that is not saved yet. */
  saved?: Annotation;
  onSave: (annotation: Annotation) => Promise<void>;
  /** Moves on to another photo, and resolves with whether there was one. */
  onNext?: () => Promise<boolean>;
}

export function Annotator({ record, size, uri, saved, onSave, onNext }: Props) {
  const { t } = useText();
  const navigation = useNavigation();
  const editor = useMarkEditor(saved?.annotations ?? []);
  const [caption, setCaption] = useState(saved?.caption ?? '');
  const [isCaptioning, setIsCaptioning] = useState(false);
  const hasUnsaved = editor.hasChanges || caption !== saved?.caption;
  const loss = saved ? 'marks' : 'photo';
  const leave = useLeaveGuard(hasUnsaved, {
    title: t(`photos.discard.${loss}.title`),
    body: t(`photos.discard.${loss}.body`),
  });

  const [save, isSaving] = useAction(async (next?: Props['onNext']) => {
    if (hasUnsaved) await onSave({ annotations: editor.marks, caption });
    let hasNext: boolean | undefined;
    try {
      hasNext = await next?.();
    } finally {
      if (!hasNext) leave();
    }
  });

  function keepCaption(text: string) {
    setCaption(text);
    setIsCaptioning(false);
  }

  const stamps = record.items
    .filter(isReading)
    .slice(-READINGS_OFFERED)
    .reverse()
    .map(reading => summariseItem(t, reading));

  return (
    <Page backdrop="dark">
      <DarkBar>
        <DarkButton label={t('common.cancel')} disabled={isSaving} onPress={navigation.goBack} />
        <Row>
          <DarkButton
            label={t('common.undo')}
            disabled={!editor.hasChanges}
            onPress={editor.undo}
          />
          {editor.selected === undefined ? (
            <DarkButton
              label={t('common.clear')}
              disabled={editor.marks.length === 0}
              onPress={editor.clear}
            />
          ) : (
            <DarkButton label={t('photos.deleteMark')} onPress={editor.deleteSelected} />
          )}
        </Row>
      </DarkBar>
      <AppText centered numberOfLines={2} variant="meta" color="edge" style={pageStyles.column}>
        {caption || t(`photos.hints.${editor.tool}`)}
      </AppText>
      <PhotoStage
        photo={size}
        uri={uri}
        label={t('photos.canvas')}
        marks={editor.marks}
        selected={editor.selected}
        onDragStart={editor.startDrag}
      />
      <PageFooter opaque>
        <MarkTools editor={editor} onCaption={() => setIsCaptioning(true)} />
        <ButtonRow>
          {onNext ? (
            <Button
              grow
              variant="tinted"
              label={t('common.saveAndNext')}
              busy={isSaving}
              onPress={() => save(onNext)}
            />
          ) : null}
          <Button grow label={t('common.save')} busy={isSaving} onPress={save} />
        </ButtonRow>
      </PageFooter>

      {editor.isAskingText ? (
        <Sheet title={t('photos.addText')} onClose={editor.answerText}>
          {stamps.length > 0 ? (
            <Labelled label={t('photos.stampReading')}>
              <ChipRow>
                {[...new Set(stamps)].map(stamp => (
                  <Chip
                    key={stamp}
                    icon="gauge"
                    label={stamp}
                    onPress={() => editor.answerText(stamp)}
                  />
                ))}
              </ChipRow>
            </Labelled>
          ) : null}
          <TextPrompt
            label={t('photos.textField')}
            placeholder={t('photos.textExample')}
            schema={markTextSchema}
            saveLabel={t('photos.placeText')}
            onSave={editor.answerText}
          />
        </Sheet>
      ) : null}
      {isCaptioning ? (
        <Sheet title={t('photos.captionTitle')} onClose={() => setIsCaptioning(false)}>
          <TextPrompt
            label={t('fields.caption')}
            hint={t('photos.captionHint')}
            initialText={caption}
            schema={captionSchema}
            saveLabel={t('common.done')}
            onSave={keepCaption}
          />
        </Sheet>
      ) : null}
    </Page>
  );
}
