import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { companyFieldsSchema, type Company } from '../../../domain/schemas/company';
import { useCompany, useSaveCompany } from '../../api/company/hooks';
import { FormInput } from '../../components/form/fields';
import { FormPage } from '../../components/form/FormPage';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { LoadingPage } from '../../components/PlainPage';
import { AppText, Button, GlassCard, useToast } from '../../components/ui';
import { useText } from '../../text';
import { LogoCard } from './components/LogoCard';

function CompanyForm({ logoKey, ...details }: Company) {
  const { t } = useText();
  const toast = useToast();
  const saveCompany = useSaveCompany();
  const form = useForm({ resolver: zodResolver(companyFieldsSchema), defaultValues: details });
  const { control } = form;
  const { submit, failure, isSaving } = useSubmit(form);
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = submit(async values => {
    await saveCompany(values);
    toast({ text: t('common.saved') });
    leave();
  });

  return (
    <FormPage
      title={t('company.title')}
      failure={failure}
      buttons={<Button grow label={t('common.saveChanges')} busy={isSaving} onPress={save} />}
    >
      <GlassCard>
        <AppText color="secondary">{t('company.lead')}</AppText>
        <FormInput
          control={control}
          name="nameEn"
          label={t('company.nameEn')}
          autoCapitalize="words"
        />
        <FormInput control={control} name="nameZh" label={t('company.nameZh')} />
        <FormInput control={control} name="address" label={t('company.address')} multiline />
        <FormInput control={control} name="phone" label={t('staff.phone')} inputMode="tel" />
      </GlassCard>
      <LogoCard logoKey={logoKey} />
    </FormPage>
  );
}

export function CompanyScreen() {
  const { t } = useText();
  const { data, error, refetch } = useCompany();
  return data ? (
    <CompanyForm {...data} />
  ) : (
    <LoadingPage title={t('company.title')} error={error} onRetry={refetch} />
  );
}
