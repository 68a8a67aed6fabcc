import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../../theme';

interface Props {
  label: string;
  width: number;
  onClose: () => void;
  children: ReactNode;
}

export const Scrim = ({ onPress }: { onPress: () => void }) => (
  <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={onPress} style={styles.scrim} />
);

/** A centred card above everything. Escape and Android's back button close it. */
export const Dialog = ({ label, width, onClose, children }: Props) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onClose}
  >
    <KeyboardAvoidingView behavior="padding" style={styles.stage}>
      <View style={[styles.card, { maxWidth: width }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
      <Scrim onPress={onClose} />
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim, cursor: 'auto' },
  card: {
    zIndex: 1,
    width: '100%',
    maxHeight: '88%',
    borderRadius: radii.card,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
  },
  content: { gap: space.md, padding: space.xl },
});
