import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  color?: ColorName;
  /** Leaves room for any date, so that the next fact lines up from card to card. */
  wide?: boolean;
}

export function Fact({ label, value, color, wide }: Props) {
  return (
    <View style={[styles.fact, wide && styles.wide]}>
      <AppText variant="meta" color="secondary">
        {label}
      </AppText>
      <AppText color={color}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, minWidth: '20%' },
  wide: { minWidth: '33%' },
});
