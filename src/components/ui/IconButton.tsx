import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, glass, radii, shadows, TOUCH } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';

const ICON_COLORS = {
  glass: colors.ink,
  grey: colors.ink,
  tinted: colors.brand,
  plain: colors.secondary,
  dark: colors.white,
};

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
  busy?: boolean;
}

export const IconButton = ({ icon, label, onPress, variant = 'glass', disabled, busy }: Props) => (
  <Tappable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.button, styles[variant], disabled && styles.disabled]}
  >
    {busy ? (
      <ActivityIndicator aria-hidden color={colors.brand} />
    ) : (
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    )}
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.inner,
  },
  glass: {
    backgroundColor: glass.button,
    borderWidth: 1,
    borderColor: glass.edge,
    boxShadow: shadows.card,
  },
  grey: { backgroundColor: colors.greyButton, borderRadius: radii.full },
  tinted: { backgroundColor: colors.selected, borderWidth: 1, borderColor: colors.selectedEdge },
  plain: {},
  dark: { backgroundColor: colors.photoScrim, borderWidth: 1, borderColor: colors.onDark },
  disabled: { opacity: 0.4 },
});
