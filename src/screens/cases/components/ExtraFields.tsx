import { useState } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { FormDate, FormInput } from '../../../components/form/fields';
import { GlassCard, MenuRow } from '../../../components/ui';
import { useText } from '../../../text';
import type { CaseFormOutput, CaseFormValues } from '../caseFormValues';

const FIELDS = [
  'reference',
  'visitDate',
  'visitTime',
  'secondContactName',
  'secondContactPhone',
  'accessNote',
] as const;

/** Folded away until asked for, unless one of them already holds something. */
export function ExtraFields({
  control,
}: {
  control: Control<CaseFormValues, unknown, CaseFormOutput>;
}) {
  const { t } = useText();
  const { defaultValues } = useFormState({ control });
  const [isOpen, setIsOpen] = useState(FIELDS.some(name => defaultValues?.[name]));
  return isOpen ? (
    <GlassCard title={t('caseForm.more')}>
      <FormInput
        control={control}
        name="reference"
        label={t('fields.reference')}
        hint={t('caseForm.referenceHint')}
      />
      <FormDate control={control} name="visitDate" label={t('caseForm.visitDate')} />
      <FormDate control={control} name="visitTime" mode="time" label={t('caseForm.visitTime')} />
      <FormInput
        control={control}
        name="secondContactName"
        label={t('fields.secondContactName')}
        hint={t('caseForm.secondContactHint')}
      />
      <FormInput
        control={control}
        name="secondContactPhone"
        label={t('fields.secondContactPhone')}
        inputMode="tel"
      />
      <FormInput
        control={control}
        name="accessNote"
        label={t('fields.accessNote')}
        hint={t('caseForm.accessHint')}
        multiline
      />
    </GlassCard>
  ) : (
    <GlassCard>
      <MenuRow
        icon="plus"
        label={t('caseForm.more')}
        detail={t('caseForm.moreDetail')}
        onPress={() => setIsOpen(true)}
      />
    </GlassCard>
  );
}
