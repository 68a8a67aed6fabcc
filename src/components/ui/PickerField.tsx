import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';
import { colors, radii, space, TOUCH, typeStyles } from '../../theme';
import { Field, type FieldProps } from './Field';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> extends FieldProps {
  value: Value;
  choices: Choice<Value>[];
  onChange: (value: Value) => void;
}

export const PickerField = <Value extends string>({
  value,
  choices,
  onChange,
  ...field
}: Props<Value>) => (
  <Field {...field}>
    <Picker
      aria-label={field.label}
      accessibilityLabel={field.label}
      selectedValue={value}
      onValueChange={chosen => onChange(chosen)}
      style={styles.picker}
      itemStyle={styles.wheel}
    >
      {choices.map(choice => (
        <Picker.Item key={choice.value} {...choice} />
      ))}
    </Picker>
  </Field>
);

const styles = StyleSheet.create({
  picker: {
    ...typeStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    marginRight: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 0,
    borderRadius: radii.input,
    backgroundColor: colors.clear,
    color: colors.ink,
  },
  // iOS shows the choices in place, as a wheel.
  wheel: { ...typeStyles.input, height: 132, color: colors.ink },
});
