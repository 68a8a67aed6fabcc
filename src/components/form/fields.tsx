import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { describeProblem } from '../../../locales';
import { useText } from '../../text';
import { DateField, type DateFieldProps } from '../DateField';
import {
  ChoiceCards,
  InputField,
  Labelled,
  PickerField,
  type Choice,
  type FieldProps,
  type IconName,
  type InputFieldProps,
} from '../ui';
import { WORDED } from './useSubmit';

/** For `setValue`, when a chip fills a field in on the user's behalf. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true };

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function useField<Values extends FieldValues, Output>({
  control,
  name,
}: Bound<Values, Output>) {
  const { t } = useText();
  const { field, fieldState } = useController({ control, name });
  const fault = fieldState.error;
  const error =
    fault && (fault.type === WORDED ? fault.message : describeProblem(t, fault.message));
  return { value: field.value, onChange: field.onChange, ref: field.ref, error };
}

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<Values, Output> & InputFieldProps) {
  const { onChange, ...field } = useField({ control, name });
  return <InputField {...input} {...field} onChangeText={onChange} />;
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { ref, ...field } = useField({ control, name });
  return <DateField {...rest} {...field} />;
}

export function FormPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & FieldProps & { choices: Choice[] }) {
  const { ref, ...field } = useField({ control, name });
  return <PickerField {...rest} {...field} />;
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  label,
  choices,
}: Bound<Values, Output> & { label: string; choices: (Choice & { icon?: IconName })[] }) {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Labelled label={label} error={error}>
      <ChoiceCards {...{ label, choices, value, onChange }} />
    </Labelled>
  );
}
