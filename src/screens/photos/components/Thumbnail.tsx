import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../../domain/schemas/photo';
import { usePhotoUri } from '../../../api/photos/hooks';
import { Icon } from '../../../components/ui';
import { colors, radii } from '../../../theme';
import { MarkLayer } from './MarkLayer';

export const Thumbnail = memo(function Thumbnail({ photo }: { photo: Photo }) {
  const uri = usePhotoUri(photo, 'thumb');
  return (
    <View style={styles.square}>
      {uri === null ? <Icon name="cloudOff" color={colors.secondary} /> : null}
      {uri ? (
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
      {uri && photo.annotations.length > 0 ? (
        <MarkLayer marks={photo.annotations} photo={photo} />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.edge,
    overflow: 'hidden',
  },
});
