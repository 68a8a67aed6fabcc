import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

interface Props {
  percent: number;
  label: string;
  onDark?: boolean;
}

export const Track = ({ percent, label, onDark }: Props) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(percent)}
    style={[styles.track, onDark && styles.darkTrack]}
  >
    <View style={[styles.filled, onDark && styles.lightFill, { width: `${percent}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, backgroundColor: colors.edge, overflow: 'hidden' },
  filled: { height: 8, borderRadius: radii.full, backgroundColor: colors.brand },
  darkTrack: { backgroundColor: colors.onDark },
  lightFill: { backgroundColor: colors.white },
});
