import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { contentOf } from '../../../../domain/items';
import { formatReading, unitOf, type Reading } from '../../../../domain/readings';
import type { Case } from '../../../../domain/schemas/case';
import type { ItemContent, ReadingType } from '../../../../domain/schemas/item';
import { FailureStrip } from '../../../components/FailureNotices';
import { FormInput } from '../../../components/form/fields';
import { useSubmit } from '../../../components/form/useSubmit';
import { useSheetGuard } from '../../../components/Sheet';
import { AppText, Button, ButtonRow, Chip, ChipRow, Column, Row } from '../../../components/ui';
import { useText } from '../../../text';
import { itemFormSchema, itemFormValuesOf } from '../itemFormValues';
import { nextNewPoint } from '../readingPlans';
import { useQuickSave } from '../useQuickSave';
import { ReadingValueField } from './ReadingValueField';

const LOCATIONS_OFFERED = 3;

/** New points of one type, or the last visit's readings to take again. */
export type ReadingRun = ReadingType | Reading[];

interface Props {
  record: Case;
  run: ReadingRun;
  onDone: () => void;
}

export function QuickReadingForm({ record, run, onDone }: Props) {
  const { t } = useText();
  const save = useQuickSave(record);
  const [step, setStep] = useState(0);
  const repeats = Array.isArray(run) ? run : undefined;
  const lastTime = repeats?.[step];
  const hasNext = !repeats || step + 1 < repeats.length;

  function blankAt(index: number, items: ItemContent[]) {
    const point = Array.isArray(run)
      ? run[index]
      : nextNewPoint(items, run, number => t(`items.pointNames.${run}`, { number }));
    const blank = { id: newId(), readingValue: null, readingQualifier: null, note: null };
    return itemFormValuesOf({ ...point, ...blank, kind: 'reading' });
  }

  const [first] = useState(() => blankAt(0, record.items));
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues: first });
  const { submit, failure, isSaving } = useSubmit(form);
  useSheetGuard(form.formState.isDirty);

  function advance(items: ItemContent[]) {
    setStep(step + 1);
    form.reset(blankAt(step + 1, items), { keepFieldsRef: true });
    form.setFocus('readingValue');
  }

  const locations = new Set(record.items.flatMap(item => item.seepageLocation ?? []));
  locations.delete(t('items.noSeepage'));
  return (
    <>
      {repeats && lastTime ? (
        <Row spread>
          <Column grow>
            <AppText variant="strong">{lastTime.readingLabel}</AppText>
            <AppText variant="meta" color="secondary">
              {t('items.lastTime', {
                value: formatReading(lastTime),
                step: step + 1,
                total: repeats.length,
              })}
            </AppText>
          </Column>
          {hasNext ? (
            <Button variant="link" label={t('items.skip')} onPress={() => advance(record.items)} />
          ) : null}
        </Row>
      ) : null}
      <ReadingValueField autoFocus control={form.control} unit={unitOf(form.getValues())} />
      {repeats ? null : (
        <Column>
          <FormInput
            control={form.control}
            name="readingLabel"
            label={t('items.label')}
            selectTextOnFocus
            required
          />
          <ChipRow>
            {[...locations].slice(-LOCATIONS_OFFERED).map(location => (
              <Chip
                key={location}
                label={location}
                onPress={() => form.setValue('readingLabel', location)}
              />
            ))}
          </ChipRow>
        </Column>
      )}
      <FailureStrip error={failure} />
      <ButtonRow>
        {hasNext ? (
          <Button
            grow
            variant="tinted"
            label={t('common.saveAndNext')}
            onPress={submit(item =>
              save(item).then(() => advance([...record.items, contentOf(item)])),
            )}
          />
        ) : null}
        <Button
          grow
          label={t('common.save')}
          busy={isSaving}
          onPress={submit(item => save(item).then(onDone))}
        />
      </ButtonRow>
    </>
  );
}
