import { StyleSheet } from 'react-native';
import { colors, ICON_STROKE } from '../../theme';
import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 20, color = colors.brand }: Props) {
  const Glyph = ICONS[name];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color}
      strokeWidth={size < 18 ? 2.4 : ICON_STROKE}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
