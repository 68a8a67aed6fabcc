import type { UseFormReturn } from 'react-hook-form';
import { UNIT_OF_TYPE } from '../../../../domain/readings';
import {
  READING_TYPES,
  READING_UNITS,
  type ItemInput,
  type ReadingType,
} from '../../../../domain/schemas/item';
import { AS_TYPED, FormInput, FormPicker } from '../../../components/form/fields';
import { Chip, ChipRow, Labelled } from '../../../components/ui';
import { useText } from '../../../text';
import type { ItemFormValues } from '../itemFormValues';
import { ReadingValueField } from './ReadingValueField';

export function ReadingFields({
  form,
}: {
  form: UseFormReturn<ItemFormValues, unknown, ItemInput>;
}) {
  const { t } = useText();
  const { control } = form;
  const [type, unit] = form.watch(['readingType', 'readingUnit']);
  const isChosen = (each: ReadingType) => each === type && UNIT_OF_TYPE[each] === unit;

  function toggleType(each: ReadingType) {
    form.setValue('readingType', isChosen(each) ? null : each, AS_TYPED);
    form.setValue('readingUnit', UNIT_OF_TYPE[each], AS_TYPED);
  }

  return (
    <>
      <Labelled label={t('items.type')}>
        <ChipRow>
          {READING_TYPES.map(each => (
            <Chip
              key={each}
              label={t(`items.presets.${each}`)}
              selected={isChosen(each)}
              onPress={() => toggleType(each)}
            />
          ))}
        </ChipRow>
      </Labelled>
      <FormInput
        control={control}
        name="readingLabel"
        label={t('items.label')}
        placeholder={t('items.labelExample')}
        required
      />
      <ReadingValueField control={control} />
      <FormPicker
        control={control}
        name="readingUnit"
        label={t('items.unit')}
        choices={READING_UNITS.map(value => ({
          value,
          label: value === 'other' ? t('items.otherUnit') : value,
        }))}
      />
      {unit === 'other' ? (
        <FormInput
          control={control}
          name="readingUnitName"
          label={t('items.unitName')}
          placeholder={t('items.unitExample')}
          autoCapitalize="none"
        />
      ) : null}
    </>
  );
}
