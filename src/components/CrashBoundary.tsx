import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import { BlankState, Button, Page } from './ui';

/** Keeps a fault in one screen from taking the app, and its uploads, down with it. */
class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page>
        <Translation>
          {t => (
            <BlankState
              icon="triangleAlert"
              tone="red"
              title={t('common.crashTitle')}
              body={t('common.crashBody')}
            >
              <Button
                label={t('common.retry')}
                onPress={() => this.setState({ hasCrashed: false })}
              />
            </BlankState>
          )}
        </Translation>
      </Page>
    );
  }
}

/** A navigator's `screenLayout`. */
export const guardScreen = ({ children }: { children: ReactNode }) => (
  <CrashBoundary>{children}</CrashBoundary>
);
