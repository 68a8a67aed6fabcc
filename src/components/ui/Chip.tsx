import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, glass, radii, space, TOUCH } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Tappable } from './Tappable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Leave it out for a chip that acts rather than toggles. */
  selected?: boolean;
  accessibleName?: string;
}

export function Chip({ label, onPress, icon, selected, accessibleName }: ChipProps) {
  const isToggle = selected !== undefined;
  return (
    <Tappable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon ? <Icon name={icon} size={18} /> : null}
        <AppText variant="label" color={selected ? 'brand' : 'ink'}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

export const ChipRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    minHeight: TOUCH - 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: glass.chip,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.selected },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
