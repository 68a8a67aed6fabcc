import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { languageFor, TEXT } from '../../locales';
import { RuntimeContext, useDevice } from '../hooks/contexts';
import { runtimeOf, type Runtime } from '../runtime';
import { TextProvider } from '../text';
import { BlankState, Button, Page } from './ui';

/** Opens what is stored on the device. If that fails, the app waits rather than start empty. */
export function RuntimeProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const [runtime, setRuntime] = useState<Runtime | 'failed'>();
  const open = useCallback(
    () => void runtimeOf(device).then(setRuntime, () => setRuntime('failed')),
    [device],
  );
  useEffect(open, [open]);

  if (!runtime) return <Page>{null}</Page>;
  if (runtime === 'failed') {
    const { common } = TEXT[languageFor(device.locale)];
    return (
      <Page>
        <BlankState
          icon="triangleAlert"
          tone="red"
          title={common.storageTitle}
          body={common.storageBody}
        >
          <Button label={common.retry} onPress={open} />
        </BlankState>
      </Page>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <TextProvider translations={runtime.translations}>{children}</TextProvider>
      </Provider>
    </RuntimeContext>
  );
}
