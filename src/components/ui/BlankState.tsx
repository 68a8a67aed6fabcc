import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './icons';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  tone?: Tone;
  /** What the user can do about it. */
  children?: ReactNode;
}

export const BlankState = ({ icon, title, body, tone, children }: Props) => (
  <View style={styles.blank}>
    <IconTile icon={icon} tone={tone} size={64} />
    <AppText centered role="heading" variant="section">
      {title}
    </AppText>
    <AppText centered color="secondary">
      {body}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 40 },
});
