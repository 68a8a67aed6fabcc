import { FlatList, StyleSheet } from 'react-native';
import { useStaff } from '../../api/staff/hooks';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Loading } from '../../components/FailureNotices';
import { ADD_BUTTON_CLEARANCE, AddButton, Page, pageStyles, TabTitle } from '../../components/ui';
import { useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useGoTo } from '../../navigation/routes';
import { useText } from '../../text';
import { space } from '../../theme';
import { StaffCard } from './components/StaffCard';

export function StaffScreen() {
  const { t } = useText();
  const goTo = useGoTo();
  const { data, error, refetch } = useStaff();
  const [refresh, isRefreshing] = useAction(useWorkspace().refresh);
  return (
    <Page>
      <FlatList
        data={data}
        renderItem={({ item }) => (
          <StaffCard member={item} onPress={() => goTo.screen('EditStaff', { userId: item.id })} />
        )}
        ListHeaderComponent={
          <>
            <TabTitle title={t('staff.title')} />
            <ConnectionBanner />
          </>
        }
        ListEmptyComponent={<Loading withTile error={error} onRetry={refetch} />}
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={[pageStyles.column, styles.list]}
      />
      <AddButton label={t('staff.add')} onPress={() => goTo.screen('NewStaff')} />
    </Page>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md, paddingBottom: ADD_BUTTON_CLEARANCE } });
