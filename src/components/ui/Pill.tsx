import { StyleSheet, View } from 'react-native';
import { radii, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Pill = ({ label, tone, icon }: Props) => (
  <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
    {icon ? <Icon name={icon} size={13} color={tones[tone].text} /> : null}
    <AppText variant="pill" style={{ color: tones[tone].text }}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.button,
  },
});
