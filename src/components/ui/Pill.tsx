import { StyleSheet, View } from 'react-native';
import { radii, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { stylesBy } from './stylesBy';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: Props) {
  return (
    <View style={[styles.pill, fills[tone]]}>
      {icon ? <Icon name={icon} size={13} color={tones[tone].text} /> : null}
      <AppText variant="pill" style={inks[tone]}>
        {label}
      </AppText>
    </View>
  );
}

const fills = stylesBy(tones, tone => ({ backgroundColor: tone.fill }));
const inks = stylesBy(tones, tone => ({ color: tone.text }));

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
