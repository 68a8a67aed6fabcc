import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Refusal } from '../../../domain/errors';
import { staffFieldsSchema, type StaffFields } from '../../../domain/schemas/user';
import { useEditStaff, useStaff } from '../../api/staff/hooks';
import { changedFields } from '../../components/form/changedFields';
import { FormPage } from '../../components/form/FormPage';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { LoadingPage } from '../../components/PlainPage';
import { Button } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useText } from '../../text';
import { AccountActions, type AccountProps } from './components/AccountActions';
import { StaffInputs } from './components/StaffInputs';
import { TemporaryPassword, type Handover } from './components/TemporaryPassword';

function StaffEditor({ member, onReset }: AccountProps) {
  const { t } = useText();
  const editStaff = useEditStaff();
  const { id, name, email, phone, role } = member;
  const [opened] = useState({ name, email, phone, role });
  const form = useForm<StaffFields>({
    resolver: zodResolver(staffFieldsSchema),
    defaultValues: opened,
  });
  const { submit, failure, isSaving } = useSubmit(form);
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = submit(fields => editStaff({ id, ...changedFields(opened, fields) }).then(leave));
  return (
    <FormPage
      title={t('staff.editTitle')}
      failure={failure}
      buttons={<Button grow label={t('common.saveChanges')} busy={isSaving} onPress={save} />}
    >
      <StaffInputs control={form.control} />
      <AccountActions member={member} onReset={onReset} />
    </FormPage>
  );
}

export function EditStaffScreen({ route }: ScreenProps<'EditStaff'>) {
  const { t } = useText();
  const { data, error, refetch } = useStaff();
  const [handover, setHandover] = useState<Handover>();
  const member = data?.find(each => each.id === route.params.userId);
  if (handover) return <TemporaryPassword {...handover} />;
  if (member) return <StaffEditor member={member} onReset={setHandover} />;
  return (
    <LoadingPage
      title={t('staff.editTitle')}
      error={data ? new Refusal('not_found') : error}
      onRetry={refetch}
    />
  );
}
