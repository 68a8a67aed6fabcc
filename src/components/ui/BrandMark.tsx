import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { backgrounds, BRAND_MARK, colors } from '../../theme';

export const BrandMark = ({ size }: { size: number }) => (
  <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
    <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}>
      <Path d={BRAND_MARK.water} fill={colors.white} />
      <Path
        d={BRAND_MARK.drop}
        fill="none"
        stroke={colors.white}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.brand, ...backgrounds.brightBlue },
});
