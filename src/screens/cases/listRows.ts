import type { CaseSummary } from '../../../domain/schemas/case';
import type { CaseSection } from './useCaseSections';

export type ListRow =
  { kind: 'heading' | 'more'; section: CaseSection } | { kind: 'case'; record: CaseSummary };

/**
 * The sections as one list, which ends after `mostCases`. A `SectionList` would not do: when a
 * transition is interrupted, it draws the old rows by the new sections' positions.
 */
export function listRowsOf(sections: CaseSection[], mostCases: number): ListRow[] {
  const rows: ListRow[] = [];
  let room = mostCases;
  for (const section of sections) {
    rows.push({ kind: 'heading', section });
    for (const record of section.cases.slice(0, room)) rows.push({ kind: 'case', record });
    room -= section.cases.length;
    if (room <= 0) break;
    if (section.isPaged) rows.push({ kind: 'more', section });
  }
  return rows;
}
