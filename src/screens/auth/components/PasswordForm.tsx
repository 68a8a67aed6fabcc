import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { problem } from '../../../../domain/problems';
import {
  isLongEnough,
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
} from '../../../../domain/schemas/user';
import { useChangePassword } from '../../../api/auth/hooks';
import { FailureStrip } from '../../../components/FailureNotices';
import { useSubmit } from '../../../components/form/useSubmit';
import { AppText, Button, Column, Icon, Row } from '../../../components/ui';
import { useText } from '../../../text';
import { colors } from '../../../theme';
import { PasswordInput } from './PasswordInput';

const schema = passwordChangeSchema
  .extend({ repeat: z.string() })
  .refine(values => values.repeat === values.newPassword, {
    path: ['repeat'],
    message: problem('mismatch'),
  });

function Condition({ label, isMet }: { label: string; isMet: boolean }) {
  const color = isMet ? 'success' : 'secondary';
  return (
    <Row>
      <Icon name={isMet ? 'circleCheck' : 'circle'} size={18} color={colors[color]} />
      <AppText variant="meta" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

export function PasswordForm({
  asksCurrent,
  onDone,
}: {
  asksCurrent: boolean;
  onDone?: () => void;
}) {
  const { t } = useText();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { newPassword: '', repeat: '', ...(asksCurrent && { currentPassword: '' }) },
  });
  const { submit, failure, isSaving } = useSubmit(form);
  const save = submit(({ repeat, ...change }) => changePassword(change).then(onDone));
  const { newPassword, repeat } = form.watch();
  const { control } = form;

  return (
    <>
      {asksCurrent ? (
        <PasswordInput
          control={control}
          name="currentPassword"
          label={t('auth.currentPassword')}
          autoComplete="current-password"
        />
      ) : null}
      <PasswordInput
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        autoComplete="new-password"
      />
      <PasswordInput
        control={control}
        name="repeat"
        label={t('auth.repeatPassword')}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
      <Column gap="xs">
        <Condition
          label={t('auth.longEnough', { limit: MIN_PASSWORD_LENGTH })}
          isMet={isLongEnough(newPassword)}
        />
        <Condition label={t('auth.bothMatch')} isMet={repeat !== '' && repeat === newPassword} />
      </Column>
      <FailureStrip error={failure} />
      <Button label={t('auth.savePassword')} busy={isSaving} onPress={save} />
    </>
  );
}
