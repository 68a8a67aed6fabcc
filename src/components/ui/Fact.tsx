import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  color?: ColorName;
}

export const Fact = ({ label, value, color }: Props) => (
  <View style={styles.fact}>
    <AppText variant="meta" color="secondary">
      {label}
    </AppText>
    <AppText color={color}>{value}</AppText>
  </View>
);

const styles = StyleSheet.create({ fact: { flexShrink: 1, minWidth: '22%' } });
