import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { addDays } from '../../../../domain/dates';
import type { Case } from '../../../../domain/schemas/case';
import { MAX_REQUIRED_ITEMS } from '../../../../domain/schemas/caseInput';
import { changedFields } from '../../../components/form/changedFields';
import { AS_TYPED, FormDate, FormInput, FormPicker } from '../../../components/form/fields';
import { FormPage } from '../../../components/form/FormPage';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import { useSubmit } from '../../../components/form/useSubmit';
import { Button, Chip, ChipRow, ChoiceCards, GlassCard, Strip } from '../../../components/ui';
import { useToday } from '../../../hooks/useToday';
import { useText } from '../../../text';
import { caseFormSchema, caseFormValuesOf, type CaseFormOutput } from '../caseFormValues';
import { takesFromSomeone, useAssigneeChoices } from '../useAssigneeChoices';
import { CountStepper } from './CountStepper';
import { ExtraFields } from './ExtraFields';

const DUE_SHORTCUTS = [
  ['dates.tomorrow', 1],
  ['caseForm.inThreeDays', 3],
  ['caseForm.inAWeek', 7],
] as const;

interface Props {
  record?: Case;
  onSave: (all: CaseFormOutput, changed: Partial<CaseFormOutput>) => Promise<void>;
}

export function CaseForm({ record, onSave }: Props) {
  const { t } = useText();
  const today = useToday();
  const [opened] = useState(() => caseFormValuesOf(record));
  const form = useForm({ resolver: zodResolver(caseFormSchema), defaultValues: opened });
  const { control } = form;
  const { submit, failure, isSaving } = useSubmit(form);
  const leave = useLeaveGuard(form.formState.isDirty);
  const [assigneeId, urgent] = form.watch(['assigneeId', 'urgent']);
  const assignees = useAssigneeChoices({
    value: opened.assigneeId,
    label: record?.assigneeName ?? t('caseForm.noAssignee'),
  });
  const scroll = useRef<ScrollView>(null);
  const scheduleTop = useRef(0);

  async function save() {
    const before = caseFormSchema.safeParse(opened).data ?? {};
    await submit(values => onSave(values, changedFields(before, values)).then(leave))();
    // A text field in error takes the focus by itself. A date control cannot.
    const isFaulty = (name: 'siteAddress' | 'contactPhone' | 'dueDate') =>
      form.getFieldState(name).invalid;
    if (isFaulty('dueDate') && !isFaulty('siteAddress') && !isFaulty('contactPhone')) {
      scroll.current?.scrollTo({ y: scheduleTop.current });
    }
  }

  const createLabel = assigneeId ? t('caseForm.createAndAssign') : t('caseForm.saveDraft');
  return (
    <FormPage
      title={record ? t('caseForm.editTitle', { caseNo: record.caseNo }) : t('caseForm.newTitle')}
      failure={failure}
      scrollRef={scroll}
      buttons={
        <Button
          grow
          label={record ? t('common.saveChanges') : createLabel}
          busy={isSaving}
          onPress={save}
        />
      }
    >
      <GlassCard title={t('caseForm.site')}>
        <FormInput
          control={control}
          name="siteAddress"
          label={t('fields.siteAddress')}
          placeholder={t('caseForm.addressExample')}
          required
          multiline
        />
        <FormInput
          control={control}
          name="description"
          label={t('fields.description')}
          placeholder={t('caseForm.descriptionExample')}
          multiline
        />
      </GlassCard>
      <GlassCard title={t('caseDetail.contact')}>
        <FormInput
          control={control}
          name="contactName"
          label={t('fields.contactName')}
          autoCapitalize="words"
        />
        <FormInput
          control={control}
          name="contactPhone"
          label={t('fields.contactPhone')}
          inputMode="tel"
        />
      </GlassCard>
      <View onLayout={event => (scheduleTop.current = event.nativeEvent.layout.y)}>
        <GlassCard title={t('caseForm.schedule')}>
          <ChoiceCards
            label={t('fields.urgent')}
            value={urgent ? 'urgent' : 'normal'}
            choices={[
              { value: 'normal', label: t('caseForm.normal') },
              { value: 'urgent', label: t('cases.urgent') },
            ]}
            onChange={value => form.setValue('urgent', value === 'urgent', AS_TYPED)}
          />
          <View>
            <FormDate control={control} name="dueDate" label={t('fields.dueDate')} required />
            <ChipRow>
              {DUE_SHORTCUTS.map(([name, days]) => (
                <Chip
                  key={name}
                  label={t(name)}
                  onPress={() => form.setValue('dueDate', addDays(today, days), AS_TYPED)}
                />
              ))}
            </ChipRow>
          </View>
          <FormPicker
            control={control}
            name="assigneeId"
            label={t('cases.assignee')}
            choices={assignees}
          />
          {record && takesFromSomeone([record], assigneeId) ? (
            <Strip tone="amber" text={t('caseDetail.reassignWarning')} />
          ) : null}
          <CountStepper
            control={control}
            name="requiredItems"
            label={t('fields.requiredItems')}
            hint={t('caseForm.requiredItemsHint')}
            max={MAX_REQUIRED_ITEMS}
          />
        </GlassCard>
      </View>
      <ExtraFields control={control} />
    </FormPage>
  );
}
