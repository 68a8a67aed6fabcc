import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useOverview } from '../../api/office/hooks';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Loading } from '../../components/FailureNotices';
import { Column, Page, PageScroll, TabTitle, useIsDesk } from '../../components/ui';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../text';
import { AgendaCard } from './components/AgendaCard';
import { NeedsAttention } from './components/NeedsAttention';
import { WeeklyChart } from './components/WeeklyChart';
import { WorkloadCard } from './components/WorkloadCard';

export function OverviewScreen() {
  const { t } = useText();
  const today = useToday();
  const isDesk = useIsDesk();
  const { data, error, refetch } = useOverview(useIsFocused());
  return (
    <Page>
      <PageScroll contentContainerStyle={isDesk && styles.wide}>
        <TabTitle title={t('office.overview')} />
        <ConnectionBanner />
        {data ? (
          <Column gap="md" style={isDesk && styles.sideBySide}>
            <Column gap="md" grow={isDesk}>
              <NeedsAttention overview={data} today={today} />
              <WorkloadCard workload={data.workload} />
              <WeeklyChart weeks={data.weeks} />
            </Column>
            <Column grow={isDesk}>
              <AgendaCard agenda={data.agenda} today={today} />
            </Column>
          </Column>
        ) : (
          <Loading error={error} onRetry={refetch} />
        )}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: 1180 },
  sideBySide: { flexDirection: 'row' },
});
