import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as newId } from 'uuid';
import { readingsToRepeat } from '../../../../domain/readings';
import type { Case } from '../../../../domain/schemas/case';
import { READING_TYPES, type ItemContent } from '../../../../domain/schemas/item';
import { Sheet } from '../../../components/Sheet';
import { AppText, Chip, ChipRow, GlassCard } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';
import { space } from '../../../theme';
import { itemFormSchema, itemFormValuesOf } from '../itemFormValues';
import { useQuickSave } from '../useQuickSave';
import { LocationChips } from './LocationChips';
import { QuickReadingForm, type ReadingRun } from './QuickReadingForm';

/** The items of an ordinary visit, with no editor and no typing but digits. */
export function QuickAdd({ record, today }: { record: Case; today: string }) {
  const { t } = useText();
  const save = useQuickSave(record);
  const [run, setRun] = useState<ReadingRun>();
  const add = (content: Partial<ItemContent> & Pick<ItemContent, 'kind'>) =>
    save(itemFormSchema.parse(itemFormValuesOf({ ...content, id: newId() })));
  const [addToday] = useAction(() => add({ kind: 'inspection_date', inspectionDate: today }));
  const [addLocation] = useAction((seepageLocation: string) =>
    add({ kind: 'seepage_location', seepageLocation }),
  );
  const hasTodaysDate = record.items.some(item => item.inspectionDate === today);
  const repeats = readingsToRepeat(record.items, today);
  const close = () => setRun(undefined);

  return (
    <GlassCard style={styles.card}>
      {hasTodaysDate ? null : (
        <ChipRow>
          <Chip icon="calendarCheck" label={t('items.inspectedToday')} onPress={addToday} />
        </ChipRow>
      )}
      <AppText variant="meta" color="secondary">
        {t('items.whereIsSeepage')}
      </AppText>
      <LocationChips onChoose={addLocation} />
      <AppText variant="meta" color="secondary">
        {t('items.takeReading')}
      </AppText>
      <ChipRow>
        {repeats.length > 0 ? (
          <Chip icon="repeat" label={t('items.repeat')} onPress={() => setRun(repeats)} />
        ) : null}
        {READING_TYPES.map(type => (
          <Chip key={type} label={t(`items.presets.${type}`)} onPress={() => setRun(type)} />
        ))}
      </ChipRow>
      {run ? (
        <Sheet
          title={Array.isArray(run) ? t('items.repeat') : t(`items.presets.${run}`)}
          onClose={close}
        >
          <QuickReadingForm record={record} run={run} onDone={close} />
        </Sheet>
      ) : null}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
});
