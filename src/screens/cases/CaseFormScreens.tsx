import { useState } from 'react';
import { v4 as newId } from 'uuid';
import type { Case } from '../../../domain/schemas/case';
import { useCreateCase, useOfficeChange } from '../../api/cases/hooks';
import { useToast } from '../../components/ui';
import { WithCase } from '../../components/WithCase';
import type { ScreenProps } from '../../navigation/routes';
import { useText } from '../../text';
import { CaseForm } from './components/CaseForm';

export function NewCaseScreen() {
  const { t } = useText();
  const toast = useToast();
  const create = useCreateCase();
  const [id] = useState(() => newId());
  return (
    <CaseForm
      onSave={async values => {
        const { caseNo } = await create({ ...values, id });
        toast({ text: t('caseForm.created', { caseNo }) });
      }}
    />
  );
}

function CaseEditor({ record }: { record: Case }) {
  const { t } = useText();
  const toast = useToast();
  const change = useOfficeChange(record);
  return (
    <CaseForm
      record={record}
      onSave={async (_all, changed) => {
        await change('edit', changed);
        toast({ text: t('common.saved') });
      }}
    />
  );
}

export const EditCaseScreen = ({ route }: ScreenProps<'EditCase'>) => (
  <WithCase id={route.params.caseId}>{({ record }) => <CaseEditor record={record} />}</WithCase>
);
