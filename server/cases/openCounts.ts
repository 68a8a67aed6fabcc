import { sql } from 'kysely';
import type { Database } from '../db/connection';

/** Merges the rows of `open_counts` that count the same thing. No sum changes. */
export async function mergeOpenCounts(db: Database): Promise<void> {
  await sql`with merged as (
      delete from open_counts where ctid = any(array(
        select ctid from open_counts where (status, urgent, "dueDate") in (
          select status, urgent, "dueDate" from open_counts group by 1, 2, 3 having count(*) > 1)
        for update skip locked))
      returning *)
    insert into open_counts select status, urgent, "dueDate", sum(count) from merged
    group by 1, 2, 3 having sum(count) <> 0`.execute(db);
}
