import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import { Gradient } from './Gradient';

export const BlueCard = ({ children }: { children: ReactNode }) => (
  <View style={styles.card}>
    <Gradient name="deepBlue" />
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
});
