import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from './contexts';

/** Keyboard shortcuts, by key name, while this screen is in front. */
export function useKeys(shortcuts: Record<string, () => void>): void {
  const { onKeyPress } = useDevice();
  const isFocused = useIsFocused();
  const handle = useEffectEvent((key: string) => shortcuts[key]?.());
  useEffect(
    () => (isFocused ? onKeyPress?.(key => handle(key)) : undefined),
    [isFocused, onKeyPress],
  );
}
