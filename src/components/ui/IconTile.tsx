import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { initialsOf } from './initials';

interface Look {
  tone?: Tone;
  size?: number;
}

const Tile = ({ tone, size, children }: Required<Look> & { children: ReactNode }) => (
  <View
    aria-hidden
    style={[
      styles.tile,
      {
        minWidth: size,
        minHeight: size,
        borderRadius: size * 0.3,
        backgroundColor: tones[tone].fill,
      },
    ]}
  >
    {children}
  </View>
);

export function IconTile({ icon, tone = 'blue', size = 40 }: Look & { icon: IconName }) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={Math.max(20, size * 0.44)} color={tones[tone].text} />
    </Tile>
  );
}

export const InitialsTile = ({ name, tone = 'blue', size = 48 }: Look & { name: string }) => (
  <Tile tone={tone} size={size}>
    <AppText variant={size > 60 ? 'title' : 'strong'} style={{ color: tones[tone].text }}>
      {initialsOf(name)}
    </AppText>
  </Tile>
);

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
