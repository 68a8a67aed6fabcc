import { memo } from 'react';
import { View } from 'react-native';
import { colors, ICON_STROKE } from '../../theme';
import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 20, color = colors.brand }: Props) {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Glyph size={size} color={color} strokeWidth={size < 18 ? 2.4 : ICON_STROKE} />
    </View>
  );
});
