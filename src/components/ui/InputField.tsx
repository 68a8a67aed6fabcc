import { createContext, use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, space, TOUCH, typeStyles } from '../../theme';
import { Field, type FieldProps } from './Field';
import type { IconName } from './icons';

/** A sheet swaps in an input that keeps it above the keyboard. */
export const InputComponent = createContext<ComponentType<TextInputProps>>(TextInput);

export interface InputFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Has no `maxLength`, which breaks Chinese input methods. Lengths are checked on save. */
export function InputField({
  label,
  required,
  hint,
  error,
  icon,
  trailing,
  ...input
}: InputFieldProps) {
  const Input = use(InputComponent);
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, required, hint, error, icon, focused }}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.secondary}
        // iOS lifts a multiline field above the keyboard only if the field itself does not scroll.
        scrollEnabled={!input.multiline}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[inputStyles.input, input.multiline && inputStyles.multiline, input.style]}
      />
      {trailing}
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  input: {
    ...typeStyles.input,
    // A line height pushes single-line text off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
