import { z } from 'zod';
import { hongKongDate, hongKongMoment, hongKongTime, toInstant } from '../../../domain/dates';
import { problem } from '../../../domain/problems';
import type { Case } from '../../../domain/schemas/case';
import { caseFieldsSchema, DEFAULT_REQUIRED_ITEMS } from '../../../domain/schemas/caseInput';
import { calendarDate } from '../../../domain/schemas/fields';
import { parseDecimal } from '../../../domain/typedInput';

/** The case's own rules, around the shapes in which a form holds a count and a time. */
export const caseFormSchema = caseFieldsSchema
  .omit({ nextVisitAt: true })
  .extend({
    requiredItems: z
      .string()
      .transform((text): unknown => parseDecimal(text) ?? text)
      .pipe(caseFieldsSchema.shape.requiredItems),
    assigneeId: z.string().transform(id => id || null),
    visitDate: z.union([calendarDate, z.literal('')]),
    visitTime: z.string(),
  })
  .refine(form => form.visitDate || !form.visitTime, {
    path: ['visitDate'],
    message: problem('required'),
  })
  .refine(form => form.visitTime || !form.visitDate, {
    path: ['visitTime'],
    message: problem('required'),
  })
  .transform(({ visitDate, visitTime, ...fields }) => ({
    ...fields,
    nextVisitAt: visitDate ? toInstant(hongKongMoment(visitDate, visitTime)) : null,
  }));

export type CaseFormValues = z.input<typeof caseFormSchema>;
export type CaseFormOutput = z.output<typeof caseFormSchema>;

export const caseFormValuesOf = (record?: Case): CaseFormValues => ({
  siteAddress: record?.siteAddress ?? '',
  description: record?.description ?? '',
  contactName: record?.contactName ?? '',
  contactPhone: record?.contactPhone ?? '',
  urgent: record?.urgent ?? false,
  dueDate: record?.dueDate ?? '',
  assigneeId: record?.assigneeId ?? '',
  requiredItems: String(record?.requiredItems ?? DEFAULT_REQUIRED_ITEMS),
  reference: record?.reference ?? '',
  visitDate: record?.nextVisitAt ? hongKongDate(record.nextVisitAt) : '',
  visitTime: record?.nextVisitAt ? hongKongTime(record.nextVisitAt) : '',
  secondContactName: record?.secondContactName ?? '',
  secondContactPhone: record?.secondContactPhone ?? '',
  accessNote: record?.accessNote ?? '',
});
