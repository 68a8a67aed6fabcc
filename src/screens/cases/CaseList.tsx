import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { CaseSummary } from '../../../domain/schemas/case';
import type { CaseFilter } from '../../../domain/schemas/caseFilter';
import { usePrefetchCases } from '../../api/cases/hooks';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Loading } from '../../components/FailureNotices';
import { MoreRows } from '../../components/MoreRows';
import {
  ADD_BUTTON_CLEARANCE,
  AddButton,
  AppText,
  CardBones,
  Column,
  IconButton,
  Page,
  pageStyles,
  TabTitle,
} from '../../components/ui';
import { useIsAdmin, useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useLaggingUserState } from '../../hooks/useLaggingUserState';
import { useToday } from '../../hooks/useToday';
import { useGoTo } from '../../navigation/routes';
import { useText } from '../../text';
import { ListTools } from '../office/components/ListTools';
import { SelectionBar } from '../office/components/SelectionBar';
import { useSelection } from '../office/useSelection';
import { CaseCard } from './components/CaseCard';
import { CaseSearch } from './components/CaseSearch';
import { ListFilters } from './components/ListFilters';
import { NoCases } from './components/NoCases';
import { StatusHeading } from './components/StatusHeading';
import { listRowsOf, type ListRow } from './listRows';
import { isFiltered, NO_FILTER, type ListHead } from './sections';
import { useCaseSections } from './useCaseSections';
import { useListHead } from './useListHead';
import { useSearchQuery } from './useSearchQuery';

// With its share of the title and the search box above.
const HEIGHT_PER_CARD = 200;

function Totals({ counts: { closed, ...open }, flagged }: ListHead) {
  const { t } = useText();
  const total = Object.values(open).reduce((sum, count) => sum + count);
  return (
    <AppText variant="meta" color="secondary">
      {t('cases.totals', { open: total, ...flagged })}
    </AppText>
  );
}

interface Props {
  filter: CaseFilter;
  /** The case that stands open beside the list, at a desk. */
  openId?: string;
  onFilterChange: (change: CaseFilter) => void;
  onOpen: (row: CaseSummary) => void;
}

export function CaseList({ filter: { q, ...chips }, openId, onFilterChange, onOpen }: Props) {
  const { t } = useText();
  const goTo = useGoTo();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const workspace = useWorkspace();
  const [refresh, isRefreshing] = useAction(workspace.refresh);
  const working = useLaggingUserState(workspace.selectCases);
  const search = useSearchQuery(q, settled => onFilterChange({ q: settled }));
  const filter = { ...chips, q: search.q };
  const { head, error } = useListHead(filter, today, working);
  const { sections, setOpen } = useCaseSections(head, filter, search.isTyping);
  const prefetch = usePrefetchCases();
  const selection = useSelection();
  const screenful = Math.round(useSafeAreaFrame().height / HEIGHT_PER_CARD);

  function searchFor(typed?: string) {
    if (isAdmin) prefetch({ ...chips, q: typed });
    search.type(typed);
  }

  function clearFilter() {
    search.type(undefined);
    onFilterChange(NO_FILTER);
  }

  function renderRow({ item }: { item: ListRow }) {
    if (item.kind === 'case') {
      const row = item.record;
      const isTicked = row.status === 'closed' ? undefined : selection.ticked?.has(row.id);
      const onPress = isTicked === undefined ? onOpen : selection.toggle;
      const waiting = working.get(row.id)?.pending.length ?? 0;
      return (
        <CaseCard {...{ row, today, waiting, isTicked, onPress }} isOpen={row.id === openId} />
      );
    }
    const { status, count, isOpen, pages } = item.section;
    if (item.kind === 'more') return pages ? <MoreRows pages={pages} /> : <CardBones count={1} />;
    return (
      <StatusHeading
        {...{ status, count, isOpen }}
        isSearch={Boolean(search.q)}
        onToggle={setOpen}
      />
    );
  }

  return (
    <Page>
      <FlatList
        // Each key redraws only the cards in sight. The rest follow when the typing pauses.
        data={listRowsOf(sections, search.isTyping ? screenful : Infinity)}
        renderItem={renderRow}
        // By place, so that a search rewrites the cards on screen rather than building new ones.
        keyExtractor={(_row, index) => String(index)}
        ListHeaderComponent={
          <Column gap="xs">
            <TabTitle title={t('cases.title')}>
              <IconButton
                icon="refreshCw"
                label={t('common.refresh')}
                busy={isRefreshing}
                onPress={refresh}
              />
              {isAdmin ? <ListTools filter={filter} onSelect={selection.start} /> : null}
            </TabTitle>
            <Column gap="sm">
              <ConnectionBanner />
              <CaseSearch q={search.q} onChange={searchFor} />
            </Column>
            <ListFilters {...chips} onChange={onFilterChange} />
            {head && sections.length > 0 && !filter.status ? <Totals {...head} /> : null}
          </Column>
        }
        ListEmptyComponent={
          head ? (
            <NoCases onClearFilter={isFiltered(filter) ? clearFilter : undefined} />
          ) : (
            <Loading error={error} onRetry={refresh} />
          )
        }
        refreshing={isRefreshing}
        onRefresh={refresh}
        initialNumToRender={screenful + 1}
        maxToRenderPerBatch={screenful}
        windowSize={4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.column, styles.list]}
      />
      {selection.ticked ? (
        <SelectionBar selection={selection} shown={sections.flatMap(section => section.cases)} />
      ) : null}
      {isAdmin && !selection.ticked ? (
        <AddButton label={t('caseForm.newTitle')} onPress={() => goTo.screen('NewCase')} />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
