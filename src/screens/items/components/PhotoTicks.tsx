import { View } from 'react-native';
import type { Photo } from '../../../../domain/schemas/photo';
import { AppText, GlassCard, Pill, Tappable } from '../../../components/ui';
import { useText } from '../../../text';
import { gridStyles } from '../../photos/components/gridStyles';
import { Thumbnail } from '../../photos/components/Thumbnail';

interface Props {
  photos: Photo[];
  isTicked: (photo: Photo) => boolean;
  onToggle: (photo: Photo) => void;
}

export function PhotoTicks({ photos, isTicked, onToggle }: Props) {
  const { t } = useText();
  return (
    <GlassCard title={t('items.linkedPhotos')}>
      <AppText variant="meta" color="secondary">
        {t(photos.length > 0 ? 'items.linkHint' : 'items.noPhotosToLink')}
      </AppText>
      {photos.length > 0 ? (
        <View style={gridStyles.grid}>
          {photos.map((photo, index) => (
            <Tappable
              key={photo.id}
              role="checkbox"
              aria-label={t('photos.numbered', { number: index + 1 })}
              aria-checked={isTicked(photo)}
              onPress={() => onToggle(photo)}
              style={gridStyles.cell}
            >
              <Thumbnail photo={photo} />
              <View style={gridStyles.badge}>
                {isTicked(photo) ? (
                  <Pill tone="blue" icon="check" label={t('items.linked')} />
                ) : null}
              </View>
            </Tappable>
          ))}
        </View>
      ) : null}
    </GlassCard>
  );
}
