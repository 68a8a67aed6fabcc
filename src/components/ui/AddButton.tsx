import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { backgrounds, colors, radii, shadows, space } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { useIsDesk } from './useIsDesk';

const SIZE = 60;

/** Room to leave under a list, so that its last row can scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * space.lg;

export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const insets = useSafeAreaInsets();
  // With no tab bar beneath it, the button keeps clear of the home bar itself.
  const bottom = space.lg + (useIsDesk() ? insets.bottom : 0);
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name="plus" size={30} color={colors.white} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.brand,
    ...backgrounds.brightBlue,
    boxShadow: shadows.brand,
  },
});
