import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useText } from '../../text';
import { colors, radii } from '../../theme';
import { GlassCard } from './GlassCard';
import { Column, Row } from './Stack';

const Bone = ({ width, height = 14 }: { width: DimensionValue; height?: number }) => (
  <View style={[styles.bone, { width, height }]} />
);

interface Props {
  /** Cards that lead with a tile, as staff and notifications do. */
  withTile?: boolean;
  count?: number;
}

/** Stands in for cards that are still loading. */
export function CardBones({ withTile, count = 3 }: Props) {
  const { t } = useText();
  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <GlassCard key={index}>
          <Row gap="md">
            {withTile ? <Bone width={44} height={44} /> : null}
            <Column grow gap="md">
              <Bone width="40%" height={16} />
              <Bone width="90%" />
              {withTile ? null : <Bone width="65%" />}
              {withTile ? null : <Bone width="100%" height={32} />}
            </Column>
          </Row>
        </GlassCard>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radii.tag, backgroundColor: colors.edge, opacity: 0.6 },
});
