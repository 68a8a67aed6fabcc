import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, space, TOUCH, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Stack';
import { Tappable } from './Tappable';

const TEXT_COLORS = {
  main: 'white',
  destructive: 'white',
  grey: 'ink',
  tinted: 'brand',
  danger: 'danger',
  link: 'brand',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores further presses. */
  busy?: boolean;
  /** Shares a `ButtonRow` evenly. */
  grow?: boolean;
}

export function Button({ label, onPress, variant = 'main', icon, busy = false, grow }: Props) {
  const color = TEXT_COLORS[variant];
  return (
    <Tappable
      aria-busy={busy}
      aria-label={label}
      disabled={busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], grow && styles.grow]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !busy ? <Icon name={icon} color={colors[color]} /> : null}
      <AppText centered variant={variant === 'link' ? 'label' : 'strong'} color={color}>
        {label}
      </AppText>
    </Tappable>
  );
}

export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <Row wrap style={styles.row}>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.button,
  },
  main: { minHeight: 56, backgroundColor: colors.brand, boxShadow: shadows.brand },
  destructive: { backgroundColor: colors.danger },
  grey: { backgroundColor: colors.greyButton, borderWidth: 1, borderColor: colors.edge },
  tinted: { backgroundColor: colors.selected, borderWidth: 1, borderColor: colors.selectedEdge },
  danger: { backgroundColor: colors.dangerFill, borderWidth: 1, borderColor: colors.dangerEdge },
  link: { minWidth: TOUCH, paddingHorizontal: space.xs, gap: space.xs },
  grow: { flexGrow: 1, minWidth: '40%' },
  row: { alignItems: 'stretch' },
});
