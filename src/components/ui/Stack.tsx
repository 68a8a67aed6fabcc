import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';
import { stylesBy } from './stylesBy';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the spare room in its parent. */
  grow?: boolean;
}

export const Column = ({ gap, grow, style, ...rest }: Props) => (
  <View {...rest} style={[gap && gaps[gap], grow && styles.grow, style]} />
);

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  top?: boolean;
}

export const Row = ({ gap = 'sm', grow, wrap, spread, top, style, ...rest }: RowProps) => (
  <View
    {...rest}
    style={[
      gaps[gap],
      grow && styles.grow,
      styles.row,
      wrap && styles.wrap,
      spread && styles.spread,
      top && styles.top,
      style,
    ]}
  />
);

const gaps = stylesBy(space, gap => ({ gap }));

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
