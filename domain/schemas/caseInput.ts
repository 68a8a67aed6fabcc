import { z } from 'zod';
import { problem } from '../problems';
import { calendarDate, id, instant, numberBetween, phone, requiredText, text } from './fields';

export const DEFAULT_REQUIRED_ITEMS = 3;
export const MAX_REQUIRED_ITEMS = 100;

const fields = {
  siteAddress: requiredText(300),
  dueDate: calendarDate,
  reference: text(40),
  contactName: text(80),
  contactPhone: phone,
  secondContactName: text(80),
  secondContactPhone: phone,
  accessNote: text(500),
  description: text(4000),
  urgent: z.boolean(),
  nextVisitAt: instant.nullable(),
  requiredItems: numberBetween(1, MAX_REQUIRED_ITEMS).int(problem('notWholeNumber')),
};

/** What an administrator types about a case. Only the address and the due date are needed. */
export const caseFieldsSchema = z.object({
  siteAddress: fields.siteAddress,
  dueDate: fields.dueDate,
  reference: fields.reference.default(''),
  contactName: fields.contactName.default(''),
  contactPhone: fields.contactPhone.default(''),
  secondContactName: fields.secondContactName.default(''),
  secondContactPhone: fields.secondContactPhone.default(''),
  accessNote: fields.accessNote.default(''),
  description: fields.description.default(''),
  urgent: fields.urgent.default(false),
  nextVisitAt: fields.nextVisitAt.default(null),
  requiredItems: fields.requiredItems.default(DEFAULT_REQUIRED_ITEMS),
});
export type CaseFields = z.infer<typeof caseFieldsSchema>;

export const newCaseSchema = caseFieldsSchema.extend({
  id,
  assigneeId: id.nullish(),
  updatedAt: instant.optional(),
});
export type NewCase = z.infer<typeof newCaseSchema>;

export const caseEditSchema = z.object(fields).partial().extend({ updatedAt: instant });
export type CaseEdit = z.infer<typeof caseEditSchema>;

export const findingsSchema = z.object({
  findings: text(8000).optional(),
  recommendations: text(8000).optional(),
  updatedAt: instant,
});

export const assignmentSchema = z.object({ assigneeId: id.nullable() });
export const returnSchema = z.object({ comment: requiredText(1000) });
export const closeSchema = z.object({ rev: numberBetween(0, Number.MAX_SAFE_INTEGER) });
export const cancelSchema = z.object({ reason: requiredText(1000) });
