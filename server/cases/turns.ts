import { Outage } from '../outage';

const lastInLine = new Map<string, Promise<unknown>>();

/** Runs this process's work on one case in order. Only for speed: the database decides each race. */
export async function inTurn<Result>(caseId: string, work: () => Promise<Result>): Promise<Result> {
  // An outage fails the whole line, so that each does not wait out a time limit of its own.
  const afterFailure = (error: unknown) =>
    error instanceof Outage ? Promise.reject(error) : work();
  const turn = lastInLine.get(caseId)?.then(work, afterFailure) ?? work();
  lastInLine.set(caseId, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(caseId) === turn) lastInLine.delete(caseId);
  }
}
