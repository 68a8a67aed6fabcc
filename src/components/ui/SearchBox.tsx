import { StyleSheet, TextInput, View } from 'react-native';
import { colors, glass, radii, shadows, space } from '../../theme';
import { ClearButton } from './ClearButton';
import { Icon } from './Icon';
import { inputStyles } from './InputField';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: Props) {
  return (
    <View style={styles.box}>
      <Icon name="search" color={colors.secondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.input}
      />
      {value ? <ClearButton onPress={() => onChange('')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radii.inner,
    borderWidth: 1,
    borderColor: glass.edge,
    backgroundColor: glass.search,
    boxShadow: shadows.card,
  },
});
