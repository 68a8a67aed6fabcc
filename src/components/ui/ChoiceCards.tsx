import { StyleSheet } from 'react-native';
import { colors, radii, space, TOUCH } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import type { Choice } from './PickerField';
import { Row } from './Stack';
import { Tappable } from './Tappable';

interface Props<Value extends string> {
  label: string;
  value: Value;
  choices: (Choice<Value> & { icon?: IconName })[];
  onChange: (value: Value) => void;
}

export const ChoiceCards = <Value extends string>({
  label,
  value,
  choices,
  onChange,
}: Props<Value>) => (
  <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
    {choices.map(choice => {
      const color = choice.value === value ? 'brand' : 'secondary';
      return (
        <Tappable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[
            styles.card,
            choice.value === value && styles.chosen,
            { minWidth: `${80 / choices.length}%` },
          ]}
        >
          {choice.icon ? <Icon name={choice.icon} size={22} color={colors[color]} /> : null}
          <AppText centered variant={choice.icon ? 'pill' : 'label'} color={color}>
            {choice.label}
          </AppText>
        </Tappable>
      );
    })}
  </Row>
);

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  card: {
    flexGrow: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radii.inner,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.innerCard,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.selected },
});
