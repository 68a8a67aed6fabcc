import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { backgrounds, colors, radii, space } from '../../theme';

export const BlueCard = ({ children }: { children: ReactNode }) => (
  <View style={styles.card}>{children}</View>
);

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    ...backgrounds.deepBlue,
  },
});
