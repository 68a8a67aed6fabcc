import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CaseSummary } from '../../domain/schemas/case';
import type { CaseFilter } from '../../domain/schemas/caseFilter';
import { BrandMark, useIsDesk } from '../components/ui';
import { CaseList } from '../screens/cases/CaseList';
import { colors, glass, space } from '../theme';
import { filterIn, useGoTo } from './routes';
import { TabBar } from './TabBar';

/** The tab that is showing. Until its navigator has moved, that is named only in the params. */
function currentTab({ routes: [tabs] }: NavigationState) {
  const wanted = (tabs?.params ?? {}) as { screen?: string; params?: object };
  const { routes, index = -1 } = tabs?.state ?? {};
  return routes?.at(index) ?? { name: wanted.screen ?? 'Cases', params: wanted.params };
}

function ListPane({ params }: { params?: { caseId?: string } }) {
  const { dispatch } = useNavigation();
  const goTo = useGoTo();
  const { status, view, q, assigneeId } = filterIn(params);
  const changeFilter = (change: CaseFilter) => dispatch(CommonActions.setParams(change));
  const open = (row: CaseSummary) =>
    goTo.anotherCase({ caseId: row.id, status, view, q, assigneeId });
  return (
    <CaseList
      filter={{ status, view, q, assigneeId }}
      openId={params?.caseId}
      onFilterChange={changeFilter}
      onOpen={open}
    />
  );
}

/** At a desk, puts a rail and the case list beside the same stack of screens that a phone has. */
export function DeskLayout({ state, children }: { state: NavigationState; children: ReactNode }) {
  const goTo = useGoTo();
  const isDesk = useIsDesk();
  const paddingTop = useSafeAreaInsets().top + space.md;
  const tab = currentTab(state);
  const openCase = state.routes.filter(route => route.name === 'Case').pop();
  const active = openCase ? 'Cases' : tab.name;
  const isCovered = !['Tabs', 'Case'].includes(state.routes[state.index]?.name ?? '');

  return (
    <View style={styles.desk}>
      {isDesk ? (
        <View style={[styles.rail, { paddingTop }]}>
          <BrandMark size={44} />
          <TabBar isRail active={active} onChoose={goTo.tab} />
        </View>
      ) : null}
      {isDesk && active === 'Cases' ? (
        <View style={[styles.list, isCovered && styles.hidden]}>
          <ListPane params={(openCase ?? tab).params} />
        </View>
      ) : null}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  rail: {
    alignItems: 'center',
    gap: space.xxl,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.edge,
    backgroundColor: glass.bar,
  },
  list: {
    width: '34%',
    maxWidth: 440,
    minWidth: 340,
    borderRightWidth: 1,
    borderColor: colors.edge,
  },
  hidden: { display: 'none' },
  screens: { flex: 1 },
});
