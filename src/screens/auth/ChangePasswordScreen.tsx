import { useTranslation } from 'react-i18next';
import { PlainPage } from '../../components/PlainPage';
import { GlassCard, useToast } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { PasswordForm } from './components/PasswordForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const { t } = useTranslation();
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
