import { useState } from 'react';
import type { CaseSummary } from '../../../domain/schemas/case';
import { MAX_PAGE_SIZE } from '../../../domain/schemas/paging';

/** The cases ticked for assigning together. `ticked` is undefined until selecting starts. */
export function useSelection() {
  const [ticked, setTicked] = useState<ReadonlyMap<string, CaseSummary>>();
  const toggle = (row: CaseSummary) =>
    setTicked(current => {
      const next = new Map(current);
      return next.delete(row.id) ? next : next.set(row.id, row);
    });
  return {
    ticked,
    toggle,
    start: () => setTicked(new Map()),
    stop: () => setTicked(undefined),
    tickAll(rows: CaseSummary[]) {
      const open = rows.filter(row => row.status !== 'closed').slice(0, MAX_PAGE_SIZE);
      setTicked(new Map(open.map(row => [row.id, row])));
    },
  };
}

export type Selection = ReturnType<typeof useSelection>;
