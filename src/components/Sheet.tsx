import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useDevice } from '../hooks/contexts';
import { useText } from '../text';
import { TOUCH } from '../theme';
import {
  AppText,
  Dialog,
  Drawer,
  IconButton,
  InputComponent,
  Row,
  useConfirm,
  useDiscardQuestion,
  useIsDesk,
} from './ui';

const UnsavedContext = createContext<(hasUnsaved: boolean) => void>(() => undefined);

/** Makes the surrounding sheet ask before it closes. */
export function useSheetGuard(hasUnsaved: boolean): void {
  const report = use(UnsavedContext);
  useEffect(() => report(hasUnsaved), [report, hasUnsaved]);
}

interface Props {
  title: string;
  onClose: () => void;
  /** Rendered outside the screen: keep typed state inside it, and pass navigation in as callbacks. */
  children: ReactNode;
}

/** Open while it is mounted: a bottom sheet on a phone, and a dialog at a desk. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useText();
  const { SheetInput } = useDevice().controls;
  const [hasUnsaved, setHasUnsaved] = useState(false);
  const confirm = useConfirm();
  const question = useDiscardQuestion();
  // A tablet keeps the bottom sheet: iOS would drop a question or the camera opened over a dialog.
  const isDialog = useIsDesk() && Platform.OS === 'web';

  async function requestClose() {
    if (!hasUnsaved || (await confirm(question))) onClose();
  }

  const content = (
    <UnsavedContext value={setHasUnsaved}>
      <Row>
        <AppText centered role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="x" variant="grey" label={t('common.dismiss')} onPress={requestClose} />
      </Row>
      {children}
    </UnsavedContext>
  );
  return isDialog ? (
    <Dialog label={title} width={480} onClose={requestClose}>
      {content}
    </Dialog>
  ) : (
    <Drawer label={title} canSwipeAway={!hasUnsaved} onClose={requestClose}>
      <InputComponent value={SheetInput}>{content}</InputComponent>
    </Drawer>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, marginLeft: TOUCH } });
