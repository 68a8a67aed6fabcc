import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import type { CaseAlert } from '../../../domain/schemas/alert';
import { formatDay } from '../../../locales/dateText';
import { useAlertPages, useMarkRead } from '../../api/alerts/hooks';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Loading } from '../../components/FailureNotices';
import { MoreRows } from '../../components/MoreRows';
import {
  AppText,
  BlankState,
  Button,
  Chip,
  ChipRow,
  Page,
  pageStyles,
  TabTitle,
} from '../../components/ui';
import { useUserState, useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useToday';
import { useGoTo } from '../../navigation/routes';
import { useText } from '../../text';
import { space } from '../../theme';
import { AlertCard } from './components/AlertCard';
import { alertsByDay } from './days';

export function AlertsScreen() {
  const { t } = useText();
  const goTo = useGoTo();
  const today = useToday();
  const unread = useUserState(state => state.link.unread);
  const [onlyUnread, setOnlyUnread] = useState(false);
  const pages = useAlertPages(onlyUnread);
  const sendRead = useMarkRead();
  const [markRead] = useAction(sendRead);
  const [refresh, isRefreshing] = useAction(useWorkspace().refresh);

  function open({ id, caseId, read }: CaseAlert) {
    goTo.screen('Case', { caseId });
    // With no signal the case still opens, and the alert simply stays unread.
    if (!read) sendRead({ ids: [id] }).catch(() => undefined);
  }

  const nothing = onlyUnread ? (
    <BlankState
      icon="circleCheck"
      tone="green"
      title={t('alerts.allReadTitle')}
      body={t('alerts.allReadBody')}
    />
  ) : (
    <BlankState icon="bell" title={t('alerts.emptyTitle')} body={t('alerts.emptyBody')} />
  );
  return (
    <Page>
      <SectionList
        sections={alertsByDay(pages.data?.pages.flatMap(page => page.notifications) ?? [])}
        renderItem={({ item }) => (
          <AlertCard
            alert={item}
            onOpen={() => open(item)}
            onMarkRead={() => markRead({ ids: [item.id] })}
          />
        )}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="label" color="secondary" style={styles.day}>
            {formatDay(t, section.key, today)}
          </AppText>
        )}
        ListHeaderComponent={
          <>
            <TabTitle title={t('alerts.title')}>
              {unread > 0 ? (
                <Button
                  variant="link"
                  label={t('alerts.markAllRead')}
                  onPress={() => markRead({ all: true })}
                />
              ) : null}
            </TabTitle>
            <ConnectionBanner onlyOffline />
            <ChipRow>
              <Chip
                label={t('alerts.all')}
                selected={!onlyUnread}
                onPress={() => setOnlyUnread(false)}
              />
              <Chip
                label={t('alerts.unread')}
                selected={onlyUnread}
                onPress={() => setOnlyUnread(true)}
              />
            </ChipRow>
          </>
        }
        ListEmptyComponent={
          pages.data ? nothing : <Loading withTile error={pages.error} onRetry={pages.refetch} />
        }
        ListFooterComponent={pages.data ? <MoreRows pages={pages} /> : null}
        refreshing={isRefreshing}
        onRefresh={refresh}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[pageStyles.column, styles.list]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.lg },
  day: { paddingVertical: space.sm },
});
