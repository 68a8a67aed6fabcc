import type { FieldValues } from 'react-hook-form';
import { clamp } from '../../../../domain/clamp';
import { parseDecimal } from '../../../../domain/typedInput';
import { useField, type Bound } from '../../../components/form/fields';
import { IconButton, InputField, type FieldProps } from '../../../components/ui';
import { useText } from '../../../text';

export function CountStepper<Values extends FieldValues, Output>({
  control,
  name,
  max,
  ...wording
}: Bound<Values, Output> & FieldProps & { max: number }) {
  const { t } = useText();
  const { onChange, ...field } = useField({ control, name });
  const step = (by: number) => () =>
    onChange(String(clamp(Math.round(parseDecimal(field.value) ?? 0) + by, 1, max)));
  return (
    <InputField
      {...wording}
      {...field}
      inputMode="numeric"
      onChangeText={onChange}
      trailing={
        <>
          <IconButton
            icon="minus"
            variant="plain"
            label={t('common.decrease')}
            onPress={step(-1)}
          />
          <IconButton icon="plus" variant="plain" label={t('common.increase')} onPress={step(1)} />
        </>
      }
    />
  );
}
