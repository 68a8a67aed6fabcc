import type { Case } from '../../domain/schemas/case';
import type { CaseEdit } from '../../domain/schemas/caseInput';
import { applyToCase, assignmentTo, type CaseWork } from './caseWork';

/** The case form's save: its fields and, when it names one, its assignee. */
export async function amendCase(
  work: CaseWork,
  id: string,
  { assigneeId, ...edit }: CaseEdit & { assigneeId?: string | null },
): Promise<Case> {
  const edited = await applyToCase(work, id, { op: 'edit', payload: edit });
  if (assigneeId === undefined || assigneeId === edited.assigneeId) return edited;
  const payload = { ...(await assignmentTo(work, assigneeId)), updatedAt: edit.updatedAt };
  return applyToCase(work, id, { op: 'assign', payload });
}
