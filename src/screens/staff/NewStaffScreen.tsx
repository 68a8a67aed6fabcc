import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { staffFieldsSchema, type StaffFields } from '../../../domain/schemas/user';
import { useAddStaff } from '../../api/staff/hooks';
import { FormPage } from '../../components/form/FormPage';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Button } from '../../components/ui';
import { useText } from '../../text';
import { StaffInputs } from './components/StaffInputs';
import { TemporaryPassword, type Handover } from './components/TemporaryPassword';

function NewStaffForm({ onCreated }: { onCreated: (handover: Handover) => void }) {
  const { t } = useText();
  const addStaff = useAddStaff();
  const [id] = useState(() => newId());
  const form = useForm<StaffFields>({
    resolver: zodResolver(staffFieldsSchema),
    defaultValues: { name: '', email: '', phone: '', role: 'technician' },
  });
  const { submit, failure, isSaving } = useSubmit(form);
  const save = submit(async fields =>
    onCreated({ ...fields, password: await addStaff({ ...fields, id }) }),
  );
  useLeaveGuard(form.formState.isDirty);
  return (
    <FormPage
      title={t('staff.add')}
      failure={failure}
      buttons={<Button grow label={t('staff.create')} busy={isSaving} onPress={save} />}
    >
      <StaffInputs control={form.control} />
    </FormPage>
  );
}

export function NewStaffScreen() {
  const [handover, setHandover] = useState<Handover>();
  return handover ? <TemporaryPassword {...handover} /> : <NewStaffForm onCreated={setHandover} />;
}
