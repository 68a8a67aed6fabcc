import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import type { Case } from '../../../domain/schemas/case';
import { signOffInputSchema, type Strokes } from '../../../domain/schemas/signOff';
import { digestOfRecord } from '../../../domain/signOff';
import { FormInput, useField } from '../../components/form/fields';
import { FormPage } from '../../components/form/FormPage';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { AppText, Button, GlassCard, Labelled } from '../../components/ui';
import { WithCase } from '../../components/WithCase';
import { useWorkspace } from '../../hooks/contexts';
import type { ScreenProps } from '../../navigation/routes';
import { useText } from '../../text';
import { SignaturePad } from './components/SignaturePad';

function SignOffForm({ record }: { record: Case }) {
  const { t } = useText();
  const { work } = useWorkspace();
  // What the occupant was shown, even if the office edits the case while they sign.
  const [recordDigest] = useState(() => digestOfRecord(record));
  const form = useForm({
    resolver: zodResolver(signOffInputSchema.pick({ name: true, strokes: true })),
    defaultValues: { name: record.contactName, strokes: [] },
  });
  const { submit, failure, isSaving } = useSubmit(form);
  const signature = useField({ control: form.control, name: 'strokes' });
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = submit(async values => {
    await work.save(record, signedAt => [
      { op: 'signOff', payload: { ...values, id: newId(), signedAt, recordDigest } },
    ]);
    leave();
  });

  return (
    <FormPage
      title={t('signOff.title')}
      failure={failure}
      buttons={
        <>
          <Button
            grow
            variant="grey"
            label={t('common.clear')}
            onPress={() => signature.onChange([])}
          />
          <Button grow label={t('common.save')} busy={isSaving} onPress={save} />
        </>
      }
    >
      <GlassCard>
        <FormInput
          control={form.control}
          name="name"
          label={t('signOff.name')}
          autoCapitalize="words"
          required
        />
        <Labelled
          label={t('signOff.signature')}
          hint={t('signOff.hint')}
          error={signature.error}
          required
        >
          <SignaturePad
            label={t('signOff.signature')}
            strokes={signature.value as Strokes}
            onChange={signature.onChange}
          />
        </Labelled>
        <AppText color="secondary">
          {t('signOff.statement', { address: record.siteAddress })}
        </AppText>
      </GlassCard>
    </FormPage>
  );
}

export const SignOffScreen = ({ route }: ScreenProps<'SignOff'>) => (
  <WithCase id={route.params.caseId} outlivesCase>
    {({ record }) => <SignOffForm record={record} />}
  </WithCase>
);
