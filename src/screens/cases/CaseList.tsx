import { SectionList, StyleSheet, View } from 'react-native';
import type { CaseSummary } from '../../../domain/schemas/case';
import type { CaseFilter } from '../../../domain/schemas/caseFilter';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Loading } from '../../components/FailureNotices';
import { MoreRows } from '../../components/MoreRows';
import {
  ADD_BUTTON_CLEARANCE,
  AddButton,
  AppText,
  Column,
  IconButton,
  Page,
  pageStyles,
  TabTitle,
} from '../../components/ui';
import { useIsAdmin, useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useToday';
import { useGoTo } from '../../navigation/routes';
import { useText } from '../../text';
import { space } from '../../theme';
import { ListTools } from '../office/components/ListTools';
import { SelectionBar } from '../office/components/SelectionBar';
import { useSelection } from '../office/useSelection';
import { CaseCard } from './components/CaseCard';
import { CaseSearch } from './components/CaseSearch';
import { ListFilters } from './components/ListFilters';
import { NoCases } from './components/NoCases';
import { StatusHeading } from './components/StatusHeading';
import { isFiltered, NO_FILTER, type ListHead } from './sections';
import { useCaseSections } from './useCaseSections';
import { useSearchQuery } from './useSearchQuery';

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
  const [refresh, isRefreshing] = useAction(useWorkspace().refresh);
  const [search, setSearch] = useSearchQuery(q, settled => onFilterChange({ q: settled }));
  const filter = { ...chips, q: search };
  const { head, error, sections, toggle } = useCaseSections(filter, today);
  const selection = useSelection();

  function clearFilter() {
    setSearch(undefined);
    onFilterChange(NO_FILTER);
  }

  function renderCard({ item: row }: { item: CaseSummary }) {
    const isTicked = row.status === 'closed' ? undefined : selection.ticked?.has(row.id);
    const onPress = isTicked === undefined ? onOpen : selection.toggle;
    return (
      <View style={styles.row}>
        <CaseCard {...{ row, today, isTicked, onPress }} isOpen={row.id === openId} />
      </View>
    );
  }

  return (
    <Page>
      <SectionList
        sections={sections}
        renderItem={renderCard}
        // By place, so that a search rewrites the cards on screen rather than building new ones.
        keyExtractor={(_row, index) => String(index)}
        renderSectionHeader={({ section }) => (
          <StatusHeading
            section={section}
            isSearch={Boolean(filter.q)}
            onToggle={() => toggle(section)}
          />
        )}
        renderSectionFooter={({ section }) =>
          section.pages ? <MoreRows pages={section.pages} /> : null
        }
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
              <CaseSearch q={search} onChange={setSearch} />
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
        stickySectionHeadersEnabled={false}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.column, styles.list]}
      />
      {selection.ticked ? (
        <SelectionBar selection={selection} shown={sections.flatMap(section => section.data)} />
      ) : null}
      {isAdmin && !selection.ticked ? (
        <AddButton label={t('caseForm.newTitle')} onPress={() => goTo.screen('NewCase')} />
      ) : null}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_CLEARANCE },
  row: { paddingBottom: space.md },
});
