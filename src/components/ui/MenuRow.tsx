import { StyleSheet } from 'react-native';
import { colors, space, TOUCH, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  onPress: () => void;
}

export const MenuRow = ({ icon, label, detail, tone, onPress }: Props) => (
  <Tappable onPress={() => onPress()} style={styles.row}>
    <IconTile icon={icon} tone={tone} />
    <Column grow>
      <AppText variant="strong">{label}</AppText>
      {detail ? (
        <AppText variant="meta" color="secondary">
          {detail}
        </AppText>
      ) : null}
    </Column>
    <Icon name="chevronRight" color={colors.secondary} />
  </Tappable>
);

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
