import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { problem } from '../../../domain/problems';
import { signInSchema } from '../../../domain/schemas/user';
import { describeCode } from '../../api/failure';
import { FailureStrip } from '../../components/FailureNotices';
import { FormInput } from '../../components/form/fields';
import { useSubmit } from '../../components/form/useSubmit';
import { AppText, BrandMark, Button, Strip } from '../../components/ui';
import { useAppState, useDevice, useRuntime } from '../../hooks/contexts';
import { useText } from '../../text';
import { AuthPage } from './components/AuthPage';
import { PasswordInput } from './components/PasswordInput';
import { readServerAddress } from './serverAddress';

export function SignInScreen() {
  const { t } = useText();
  const { build } = useDevice();
  const { account } = useRuntime();
  const { serverUrl, endedBecause } = useAppState(state => state.session);

  const address = z
    .string()
    .transform(typed => build.serverUrl ?? readServerAddress(typed, build.allowsPlainHttp))
    .pipe(z.string(problem('notServer')));
  const form = useForm({
    resolver: zodResolver(signInSchema.extend({ serverUrl: address })),
    defaultValues: { serverUrl, email: '', password: '' },
  });
  const { submit, failure, isSaving } = useSubmit(form);
  const signIn = submit(account.signIn);

  return (
    <AuthPage
      emblem={
        <>
          <BrandMark size={56} />
          <AppText variant="heading" color="brand">
            {t('common.appName')}
          </AppText>
        </>
      }
      title={t('auth.welcome')}
      subtitle={t('auth.signInLead')}
      footer={
        <AppText centered variant="meta" color="secondary">
          {t('auth.help')}
        </AppText>
      }
    >
      {build.serverUrl === null ? (
        <FormInput
          control={form.control}
          name="serverUrl"
          icon="server"
          label={t('auth.server')}
          hint={t('auth.serverHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
      <FormInput
        control={form.control}
        name="email"
        icon="mail"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordInput
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <FailureStrip error={failure} />
      {endedBecause && !failure && !isSaving ? (
        <Strip text={describeCode(t, endedBecause, t('errors.session_expired'))} />
      ) : null}
      <Button label={t('auth.signIn')} busy={isSaving} onPress={signIn} />
    </AuthPage>
  );
}
