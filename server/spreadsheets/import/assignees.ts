import { isAssignable } from '../../../domain/changes/statusRules';
import type { User } from '../../../domain/schemas/user';
import { foldForSearch } from '../../../domain/search';
import type { Database } from '../../db/connection';
import { USER_COLUMNS } from '../../users/columns';
import { CellFault } from './faults';
import { plainForm, saysNothing, spellingsOf } from './words';

/** Null when the row names nobody. */
export type FindAssignee = (nameOrEmail: string, email: string) => User | null | CellFault;

const emailIn = (text: string) =>
  plainForm(text)
    .toLowerCase()
    .split(/[\s<>():]/)
    .find(word => word.includes('@'));

function indexBy(staff: User[], keysOf: (user: User) => string[]) {
  const index = new Map<string, User[]>();
  for (const user of staff) {
    for (const key of keysOf(user)) index.set(key, [...(index.get(key) ?? []), user]);
  }
  return index;
}

function onlyTechnician(people: User[]) {
  const [technician, namesake] = people.filter(isAssignable);
  if (namesake) return new CellFault('ambiguousAssignee');
  return technician ?? new CellFault('unavailableAssignee');
}

export async function assigneeFinder(db: Database): Promise<FindAssignee> {
  const staff = await db.selectFrom('users').select(USER_COLUMNS).execute();
  const byEmail = indexBy(staff, user => [user.email]);
  const byName = indexBy(staff, user => [foldForSearch(user.name)]);
  // "陳大文 Chan Tai Man" answers to either half.
  const byShortName = indexBy(staff, user => spellingsOf(user.name));

  function peopleCalled(text: string) {
    const email = emailIn(text);
    if (email) return byEmail.get(email);
    const name = foldForSearch(text);
    return name ? (byName.get(name) ?? byShortName.get(name)) : undefined;
  }

  return (nameOrEmail, email) => {
    const [named, mailed] = [peopleCalled(nameOrEmail), peopleCalled(email)];
    if (named && mailed && !named.some(user => mailed.includes(user))) {
      return new CellFault('conflictingAssignee');
    }
    // The e-mail only tells namesakes apart: it must not hide a name that was retyped wrongly.
    const people = named || saysNothing(nameOrEmail) ? (mailed ?? named) : undefined;
    if (people) return onlyTechnician(people);
    return [nameOrEmail, email].every(saysNothing) ? null : new CellFault('unknownAssignee');
  };
}
