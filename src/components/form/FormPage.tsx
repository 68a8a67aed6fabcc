import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { FailureStrip } from '../FailureNotices';
import { ButtonRow, Page, PageFooter, PageHeader, PageScroll } from '../ui';

interface Props {
  title: string;
  /** Shown beside the buttons, where the user is looking when a save fails. */
  failure: unknown;
  buttons: ReactNode;
  headerAction?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function FormPage({ title, failure, buttons, headerAction, scrollRef, children }: Props) {
  const navigation = useNavigation();
  return (
    <Page>
      <PageHeader title={title} onBack={navigation.goBack}>
        {headerAction}
      </PageHeader>
      <PageScroll ref={scrollRef}>{children}</PageScroll>
      <PageFooter>
        <FailureStrip error={failure} />
        <ButtonRow>{buttons}</ButtonRow>
      </PageFooter>
    </Page>
  );
}
