import { ActivityIndicator, StyleSheet } from 'react-native';
import { PHOTO_SOURCES } from '../../../../domain/schemas/photo';
import { AppText, ButtonRow, Icon, Tappable } from '../../../components/ui';
import { useText } from '../../../text';
import { colors, radii, space } from '../../../theme';
import type { Capture } from '../useCapture';

export function SourceTiles({ capture, tall }: { capture: Capture; tall?: boolean }) {
  const { t } = useText();
  return (
    <ButtonRow>
      {PHOTO_SOURCES.map(source => (
        <Tappable
          key={source}
          disabled={capture.isBusy}
          onPress={() => capture.from(source)}
          style={[styles.tile, tall && styles.tall]}
        >
          {capture.isBusy ? (
            <ActivityIndicator aria-hidden color={colors.brand} />
          ) : (
            <Icon name={source === 'camera' ? 'camera' : 'images'} size={tall ? 28 : 20} />
          )}
          <AppText variant="strong" color="brand">
            {t(`photos.sources.${source}`)}
          </AppText>
        </Tappable>
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.inner,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.brandTile,
  },
  tall: { minHeight: 112, flexDirection: 'column' },
});
