import type { Control } from 'react-hook-form';
import type { StaffFields } from '../../../../domain/schemas/user';
import { FormChoice, FormInput } from '../../../components/form/fields';
import { GlassCard } from '../../../components/ui';
import { useText } from '../../../text';

export function StaffInputs({ control }: { control: Control<StaffFields> }) {
  const { t } = useText();
  return (
    <GlassCard>
      <FormInput
        control={control}
        name="name"
        label={t('staff.name')}
        autoCapitalize="words"
        required
      />
      <FormInput
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('staff.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        required
      />
      <FormInput control={control} name="phone" label={t('staff.phone')} inputMode="tel" />
      <FormChoice
        control={control}
        name="role"
        label={t('staff.role')}
        choices={(['technician', 'admin'] as const).map(value => ({
          value,
          label: t(`staff.roles.${value}`),
        }))}
      />
    </GlassCard>
  );
}
