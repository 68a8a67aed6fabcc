import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

export const Hairline = () => <View style={styles.line} />;

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.edge, opacity: 0.6 },
});
