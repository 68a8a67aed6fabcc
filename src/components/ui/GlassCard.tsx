import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { glass, radii, shadows, space } from '../../theme';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

interface Props {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const GlassCard = ({ title, style, children }: Props) => (
  <View style={[styles.card, style]}>
    {title ? (
      <AppText role="heading" variant="section">
        {title}
      </AppText>
    ) : null}
    {children}
  </View>
);

export const TappableCard = ({ style, ...rest }: TappableProps) => (
  <Tappable {...rest} style={[styles.card, style]} />
);

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: glass.edge,
    backgroundColor: glass.card,
    boxShadow: shadows.card,
  },
});
