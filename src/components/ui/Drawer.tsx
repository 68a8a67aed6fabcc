import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '../../theme';
import { Scrim } from './Dialog';

interface Props {
  label: string;
  /** Whether dragging it down closes it without a question. */
  canSwipeAway: boolean;
  onClose: () => void;
  children: ReactNode;
}

const Surface = ({ style }: ViewProps) => <View style={[style, styles.surface]} />;

const Handle = () => <View style={styles.handle} />;

/** Slides up from the bottom of a phone for as long as it is mounted. */
export function Drawer({ label, canSwipeAway, onClose, children }: Props) {
  const sheet = useRef<BottomSheetModal>(null);
  const { top, bottom } = useSafeAreaInsets();
  // The sheet lingers while it slides away, and must not close whichever sheet comes next.
  const latestOnClose = useRef<() => void>(undefined);
  const close = useCallback(() => latestOnClose.current?.(), []);
  const Backdrop = useCallback(() => <Scrim onPress={close} />, [close]);

  useEffect(() => {
    latestOnClose.current = onClose;
    return () => (latestOnClose.current = undefined);
  });

  useEffect(() => {
    sheet.current?.present();
    return Keyboard.dismiss;
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => backButton.remove();
  }, [close]);

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={SLIDE}
      topInset={top + space.sm}
      enablePanDownToClose={canSwipeAway}
      // Only the handle drags, or turning a picker's wheel would move the sheet.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Surface}
      handleComponent={Handle}
      onDismiss={close}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          style={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const SLIDE = { duration: 200 };

const styles = StyleSheet.create({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radii.full,
    backgroundColor: colors.edge,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
});
