import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { CaseSummary } from '../../../../domain/schemas/case';
import { bulkAssignmentSchema } from '../../../../domain/schemas/office';
import { useStaff } from '../../../api/staff/hooks';
import { FailureStrip } from '../../../components/FailureNotices';
import { FormPicker } from '../../../components/form/fields';
import { useSubmit } from '../../../components/form/useSubmit';
import { Button, Strip } from '../../../components/ui';
import { useText } from '../../../text';
import { takesFromSomeone, useAssigneeChoices } from '../useAssigneeChoices';

interface Props {
  rows: CaseSummary[];
  saveLabel: string;
  onAssign: (assigneeId: string) => Promise<unknown>;
}

export function AssignForm({ rows, saveLabel, onAssign }: Props) {
  const { t } = useText();
  const staff = useStaff();
  const choices = useAssigneeChoices({ value: '', label: t('caseDetail.chooseTechnician') });
  const form = useForm({
    resolver: zodResolver(bulkAssignmentSchema.pick({ assigneeId: true })),
    defaultValues: { assigneeId: '' },
  });
  const { submit, failure, isSaving } = useSubmit(form);
  return (
    <>
      <FormPicker
        control={form.control}
        name="assigneeId"
        label={t('cases.assignee')}
        hint={staff.data && choices.length === 1 ? t('caseDetail.noTechnicians') : undefined}
        choices={choices}
      />
      {takesFromSomeone(rows, form.watch('assigneeId')) ? (
        <Strip tone="amber" text={t('caseDetail.reassignWarning')} />
      ) : null}
      <FailureStrip error={failure ?? (staff.data ? null : staff.error)} />
      <Button
        label={saveLabel}
        busy={isSaving}
        onPress={submit(values => onAssign(values.assigneeId))}
      />
    </>
  );
}
