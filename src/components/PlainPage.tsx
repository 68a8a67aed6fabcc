import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Loading, type LoadingProps } from './FailureNotices';
import { Page, PageHeader, PageScroll } from './ui';

/** A pushed screen that is only a header and scrolling content. */
export function PlainPage({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <Page>
      <PageHeader title={title} onBack={navigation.goBack} />
      <PageScroll>{children}</PageScroll>
    </Page>
  );
}

export const LoadingPage = ({ title, ...loading }: LoadingProps & { title: string }) => (
  <PlainPage title={title}>
    <Loading {...loading} />
  </PlainPage>
);
