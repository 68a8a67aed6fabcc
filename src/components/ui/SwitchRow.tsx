import { StyleSheet, Switch } from 'react-native';
import { colors, radii, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Stack';

interface Props {
  icon: IconName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// The browser's switch takes the colour of its "on" thumb from a prop of its own.
const THUMB = { thumbColor: colors.white, activeThumbColor: colors.white };

export const SwitchRow = ({ icon, label, value, onChange }: Props) => (
  <Row gap="md" style={styles.row}>
    <Icon name={icon} />
    <AppText variant="strong" style={styles.label} onPress={() => onChange(!value)}>
      {label}
    </AppText>
    <Switch
      {...THUMB}
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.fieldEdge, true: colors.brand }}
      style={styles.switch}
    />
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, borderRadius: radii.inner, backgroundColor: colors.field },
  label: { flex: 1, paddingVertical: 17 },
  switch: { height: 28 },
});
