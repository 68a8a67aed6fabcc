import type { CaseSummary } from '../../../domain/schemas/case';
import { useAssignableStaff } from '../../api/staff/hooks';
import type { Choice } from '../../components/ui';
import { useText } from '../../text';

/** Active technicians with their open counts, after a first choice that stands for "as it is". */
export function useAssigneeChoices(current: Choice): Choice[] {
  const { t } = useText();
  const choices = useAssignableStaff().map(({ id, name, openCases }) => ({
    value: id,
    label: t('caseForm.assigneeChoice', { name, total: openCases }),
  }));
  return choices.some(choice => choice.value === current.value) ? choices : [current, ...choices];
}

/** Any assigned case may have work waiting on a phone, even one that looks untouched from here. */
export const takesFromSomeone = (rows: CaseSummary[], assigneeId: string): boolean =>
  rows.some(row => row.assigneeId !== null && row.assigneeId !== assigneeId);
