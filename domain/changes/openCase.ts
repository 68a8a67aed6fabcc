import type { Case } from '../schemas/case';
import type { CaseFields } from '../schemas/caseInput';
import type { Payloads } from '../schemas/change';
import { applyChange, historyEntry, type Outcome } from './applyChange';
import type { ChangeContext } from './effect';

export interface CaseOpening {
  id: string;
  fields: CaseFields;
  /** Without one, the case is a draft. */
  assignment?: Payloads['assign'];
}

export function openCase(
  { id, fields, assignment }: CaseOpening,
  caseNo: string,
  context: ChangeContext,
): Outcome {
  const draft: Case = {
    ...fields,
    id,
    caseNo,
    assigneeId: null,
    assigneeName: null,
    assigneeActive: null,
    status: 'draft',
    progress: 0,
    returnComment: null,
    cancelReason: null,
    findings: '',
    recommendations: '',
    signOff: null,
    editedAt: {},
    tombstones: [],
    rev: 1,
    createdBy: context.actor.id,
    createdAt: context.now,
    updatedAt: context.now,
    closedAt: null,
    checkIns: [],
    items: [],
    photos: [],
    notes: [],
    history: [historyEntry(id, { action: 'created' }, context)],
  };
  return assignment
    ? applyChange(draft, { op: 'assign', payload: assignment }, context)
    : { case: draft, alerts: [] };
}
