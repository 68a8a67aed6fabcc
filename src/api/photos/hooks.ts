import { useEffect, useState } from 'react';
import type { Photo } from '../../../domain/schemas/photo';
import { useIsOnline, useWorkspace } from '../../hooks/contexts';
import type { PhotoSize } from '../../sync/photoCache';

/** A local address for the photo: undefined while it loads, and null if it cannot be had just now. */
export function usePhotoUri({ id, objectKey }: Pick<Photo, 'id' | 'objectKey'>, size: PhotoSize) {
  const { photos } = useWorkspace();
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    let isWanted = true;
    void photos
      .uriOf({ id, objectKey }, size)
      .catch(() => null)
      .then(uri => isWanted && setLoaded({ id, uri }));
    return () => void (isWanted = false);
    // Coming back online is the cue to try again.
  }, [photos, id, objectKey, size, isOnline]);

  return loaded?.id === id ? loaded.uri : undefined;
}

/** The thumbnail at once, then the full photo when it has arrived. */
export function useBestPhotoUri(photo: Pick<Photo, 'id' | 'objectKey'>) {
  const full = usePhotoUri(photo, 'full');
  const thumbnail = usePhotoUri(photo, 'thumb');
  return full ?? thumbnail;
}
