import { Component, type ReactNode } from 'react';
import { useText } from '../text';
import { BlankState, Button, Page } from './ui';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const { t } = useText();
  return (
    <Page>
      <BlankState
        icon="triangleAlert"
        tone="red"
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </BlankState>
    </Page>
  );
}

/** Keeps a fault in one screen from taking the app, and its uploads, down with it. */
class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}

/** A navigator's `screenLayout`. */
export const guardScreen = ({ children }: { children: ReactNode }) => (
  <CrashBoundary>{children}</CrashBoundary>
);
