import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typeStyles, type ColorName, type TypeStyle } from '../../theme';

interface Props extends TextProps {
  variant?: TypeStyle;
  color?: ColorName;
  centered?: boolean;
}

export const AppText = ({ variant = 'body', color = 'ink', centered, style, ...rest }: Props) => (
  <Text
    {...rest}
    style={[
      styles.text,
      styles[variant],
      { color: colors[color] },
      centered && styles.centered,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  ...typeStyles,
  // Lets long text wrap inside a row rather than push its neighbours out.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
