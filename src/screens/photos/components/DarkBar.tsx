import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row, Tappable } from '../../../components/ui';
import { space, TOUCH } from '../../../theme';

/** A row of controls above or below a photo. */
export const DarkBar = ({ children }: { children: ReactNode }) => (
  <Row wrap spread gap="xs" style={styles.bar}>
    {children}
  </Row>
);

interface Props {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export const DarkButton = ({ label, disabled, onPress }: Props) => (
  <Tappable
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.button, disabled && styles.disabled]}
  >
    <AppText variant="label" color="white">
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.xs },
  button: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  disabled: { opacity: 0.4 },
});
