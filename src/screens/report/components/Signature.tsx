import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_ASPECT, type Strokes } from '../../../../domain/schemas/signOff';
import { signaturePath } from '../../../../domain/signOff';
import { colors, radii } from '../../../theme';

const BOX = { width: 200 * SIGNATURE_ASPECT, height: 200 };

export const Signature = ({ strokes }: { strokes: Strokes }) => (
  <View aria-hidden style={styles.paper}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
      <Path
        d={signaturePath(strokes, BOX)}
        fill="none"
        stroke={colors.ink}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  paper: {
    aspectRatio: SIGNATURE_ASPECT,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
});
