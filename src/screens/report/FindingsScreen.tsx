import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { Case } from '../../../domain/schemas/case';
import { findingsSchema } from '../../../domain/schemas/caseInput';
import { useSharedChange } from '../../api/cases/hooks';
import { changedFields } from '../../components/form/changedFields';
import { FormInput } from '../../components/form/fields';
import { FormPage } from '../../components/form/FormPage';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Button, GlassCard } from '../../components/ui';
import { WithCase } from '../../components/WithCase';
import type { ScreenProps } from '../../navigation/routes';
import { useText } from '../../text';

function FindingsForm({ record }: { record: Case }) {
  const { t } = useText();
  const change = useSharedChange(record);
  const [opened] = useState({ findings: record.findings, recommendations: record.recommendations });
  const form = useForm({
    resolver: zodResolver(findingsSchema.omit({ updatedAt: true })),
    defaultValues: opened,
  });
  const { submit, failure, isSaving } = useSubmit(form);
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = submit(values => change('saveFindings', changedFields(opened, values)).then(leave));

  return (
    <FormPage
      title={t('report.findingsTitle', { caseNo: record.caseNo })}
      failure={failure}
      buttons={<Button grow label={t('common.save')} busy={isSaving} onPress={save} />}
    >
      <GlassCard>
        {(['findings', 'recommendations'] as const).map(name => (
          <FormInput
            key={name}
            multiline
            control={form.control}
            name={name}
            label={t(`fields.${name}`)}
            hint={t(`report.hints.${name}`)}
            style={styles.roomy}
          />
        ))}
      </GlassCard>
    </FormPage>
  );
}

export const FindingsScreen = ({ route }: ScreenProps<'Findings'>) => (
  <WithCase id={route.params.caseId} outlivesCase>
    {({ record }) => <FindingsForm record={record} />}
  </WithCase>
);

const styles = StyleSheet.create({ roomy: { minHeight: 180 } });
