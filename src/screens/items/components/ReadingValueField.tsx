import { useController, type Control } from 'react-hook-form';
import { READING_QUALIFIERS, type ItemInput } from '../../../../domain/schemas/item';
import { FormInput } from '../../../components/form/fields';
import { Chip, ChipRow, Column } from '../../../components/ui';
import { useText } from '../../../text';
import type { ItemFormValues } from '../itemFormValues';

interface Props {
  control: Control<ItemFormValues, unknown, ItemInput>;
  unit?: string;
  autoFocus?: boolean;
}

/** A phone's number pad has no minus sign and no bounds, so they are keys here. */
export function ReadingValueField({ control, unit, autoFocus }: Props) {
  const { t } = useText();
  const value = useController({ control, name: 'readingValue' }).field;
  const qualifier = useController({ control, name: 'readingQualifier' }).field;
  const unsigned = value.value.trim().replace(/^[-−－]/, '');
  return (
    <Column>
      <FormInput
        control={control}
        name="readingValue"
        label={unit ? t('items.valueIn', { unit }) : t('items.value')}
        inputMode="decimal"
        autoFocus={autoFocus}
        required
      />
      <ChipRow>
        <Chip
          label="±"
          accessibleName={t('items.changeSign')}
          onPress={() =>
            value.onChange(unsigned === value.value.trim() ? `-${unsigned}` : unsigned)
          }
        />
        {READING_QUALIFIERS.map(each => (
          <Chip
            key={each}
            label={`${each} ${t(each === '>' ? 'items.above' : 'items.below')}`}
            selected={qualifier.value === each}
            onPress={() => qualifier.onChange(qualifier.value === each ? null : each)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
