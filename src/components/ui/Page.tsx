import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { backgrounds, colors, glass, radii, READABLE_WIDTH, shadows, space } from '../../theme';

interface Props {
  backdrop?: 'page' | 'signIn' | 'dark';
  children: ReactNode;
}

/** A whole screen, clear of the status bar and above the keyboard. */
export function Page({ backdrop = 'page', children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={backdrop !== 'dark'}
      style={[styles.fill, styles[backdrop]]}
    >
      {backdrop === 'dark' ? <StatusBar barStyle="light-content" /> : null}
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function PageScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const paddingBottom = useSafeAreaInsets().bottom + space.xxl;
  return (
    <ScrollView
      // Focusable, so that a keyboard can scroll a page that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        pageStyles.column,
        styles.scrolled,
        { paddingBottom },
        props.contentContainerStyle,
      ]}
    />
  );
}

export function PageFooter({ opaque, children }: { opaque?: boolean; children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <View style={[styles.footer, opaque && styles.opaque, { paddingBottom }]}>
      <View style={[pageStyles.column, styles.footerContent]}>{children}</View>
    </View>
  );
}

export const pageStyles = StyleSheet.create({
  /** The gutters, and a readable width on a wide screen. */
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
});

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page, ...backgrounds.page },
  signIn: { backgroundColor: colors.page, ...backgrounds.signIn },
  dark: { backgroundColor: colors.darkroom },
  fill: { flex: 1 },
  scrolled: { gap: space.md },
  footer: {
    paddingTop: space.md,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: glass.bar,
    boxShadow: shadows.bar,
  },
  opaque: { backgroundColor: colors.white },
  footerContent: { gap: space.sm },
});
