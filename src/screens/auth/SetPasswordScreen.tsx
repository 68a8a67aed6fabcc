import { Button, IconTile } from '../../components/ui';
import { useRuntime } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../text';
import { AuthPage } from './components/AuthPage';
import { PasswordForm } from './components/PasswordForm';

export function SetPasswordScreen() {
  const { t } = useText();
  const [signOut, isSigningOut] = useAction(useRuntime().account.signOut);
  return (
    <AuthPage
      emblem={<IconTile icon="lock" size={64} />}
      title={t('auth.setPassword')}
      subtitle={t('auth.setPasswordLead')}
      footer={
        <Button variant="link" label={t('auth.signOut')} busy={isSigningOut} onPress={signOut} />
      }
    >
      <PasswordForm asksCurrent={false} />
    </AuthPage>
  );
}
