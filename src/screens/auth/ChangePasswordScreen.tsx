import { PlainPage } from '../../components/PlainPage';
import { GlassCard, useToast } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { useText } from '../../text';
import { PasswordForm } from './components/PasswordForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const { t } = useText();
  const toast = useToast();
  function finish() {
    toast({ text: t('auth.passwordChanged') });
    navigation.goBack();
  }
  return (
    <PlainPage title={t('auth.changePassword')}>
      <GlassCard>
        <PasswordForm asksCurrent onDone={finish} />
      </GlassCard>
    </PlainPage>
  );
}
