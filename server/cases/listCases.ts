import { sql } from 'kysely';
import { tallyStatuses } from '../../domain/caseList';
import { isPending } from '../../domain/due';
import type { CaseListQuery } from '../../domain/schemas/caseFilter';
import type { CaseListReply } from '../../domain/schemas/replies';
import type { Actor } from '../../domain/schemas/user';
import { searchWordsOf } from '../../domain/search';
import type { Database } from '../db/connection';
import { allOf, assigneeConditions, conditionsFor, statusConditions } from './filters';
import { orderFor } from './listOrder';
import {
  selectPage,
  selectPageAndCounts,
  selectSearch,
  type Listing,
  type ListRequest,
} from './listStatements';
import { piecesQueryFor } from './searchIndex';

const wantsCounts = ({ cursor, counts = true }: CaseListQuery) => counts && !cursor;

function statementFor(actor: Actor, query: CaseListQuery, request: ListRequest) {
  const words = searchWordsOf(query.q ?? '');
  const assigneeId = actor.role === 'admin' ? query.assigneeId : actor.id;
  if (words.length > 0) return selectSearch(request, piecesQueryFor(words, assigneeId));
  if (!wantsCounts(query)) return selectPage(request);
  // No view holds a closed case.
  const whoseClosed = query.view ? sql`false` : allOf([...assigneeConditions(actor, query)]);
  return selectPageAndCounts(request, { isWholeFirm: !assigneeId && !query.view, whoseClosed });
}

function countsOf({ open = [], closed }: Listing) {
  const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);
  return {
    counts: JSON.stringify({ ...tallyStatuses(open), closed }),
    flagged: JSON.stringify({
      overdue: sum(open.filter(isPending).map(tally => tally.pastDue)),
      urgent: sum(open.map(tally => tally.urgent)),
    }),
  };
}

/** Gives each field of the reply as JSON. */
export async function listCases(
  db: Database,
  actor: Actor,
  query: CaseListQuery,
  today: string,
): Promise<{ [Field in keyof CaseListReply]: string }> {
  const { order, conditions, cursorAfter } = orderFor(query);
  const { rows } = await statementFor(actor, query, {
    matches: allOf(conditionsFor(actor, { ...query, status: undefined }, today)),
    onPage: allOf([...statusConditions(query), ...conditions]),
    order,
    pageSize: query.limit,
    today,
  }).execute(db);
  const listing = rows[0] as Listing;
  return {
    cases: listing.cases,
    nextCursor: JSON.stringify(listing.continuesAfter && cursorAfter(listing.continuesAfter)),
    ...(wantsCounts(query) && countsOf(listing)),
  };
}
