import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typeStyles, type ColorName, type TypeStyle } from '../../theme';
import { stylesBy } from './stylesBy';

interface Props extends TextProps {
  variant?: TypeStyle;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({ variant = 'body', color = 'ink', centered, style, ...rest }: Props) {
  return (
    <Text
      {...rest}
      style={[styles.text, styles[variant], inks[color], centered && styles.centered, style]}
    />
  );
}

const inks = stylesBy(colors, color => ({ color }));

const styles = StyleSheet.create({
  ...typeStyles,
  // Lets long text wrap inside a row rather than push its neighbours out.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
