import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createSignal } from '../../signal';
import { colors, radii, shadows, space, TOUCH } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { useAnnouncement } from './useAnnouncement';

interface ToastMessage {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<(message: ToastMessage) => void>(() => undefined);

export const useToast = () => use(ToastContext);

export function ToastHost({ children }: { children: ReactNode }) {
  // Plain state would wait for a redraw that is under way, such as that of the case just saved.
  const [{ get, set: setMessage, subscribe }] = useState(() =>
    createSignal<ToastMessage | undefined>(undefined),
  );
  const message = useSyncExternalStore(subscribe, get);
  const top = useSafeAreaInsets().top + space.sm;
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(
      () => setMessage(undefined),
      message.action || message.isError ? 6000 : 3000,
    );
    return () => clearTimeout(timer);
  }, [message, setMessage]);

  function act() {
    setMessage(undefined);
    message?.action?.onPress();
  }

  return (
    <ToastContext value={setMessage}>
      {children}
      <View role="status" style={[styles.host, { top }]}>
        {message ? (
          <Row style={styles.toast}>
            <Row style={styles.words}>
              <Icon
                name={message.isError ? 'circleAlert' : 'circleCheck'}
                color={message.isError ? colors.danger : colors.success}
              />
              <AppText>{message.text}</AppText>
            </Row>
            {message.action ? (
              <Button variant="link" label={message.action.label} onPress={act} />
            ) : null}
          </Row>
        ) : null}
      </View>
    </ToastContext>
  );
}

// Only the action takes touches, so the header under a toast still works.
const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: TOUCH,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.white,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  words: { flexShrink: 1, paddingVertical: space.sm, pointerEvents: 'none' },
});
