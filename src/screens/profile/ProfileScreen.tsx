import { LANGUAGE_CHOICES } from '../../../locales';
import {
  AppText,
  Button,
  ChoiceCards,
  Column,
  GlassCard,
  InitialsTile,
  MenuRow,
  Page,
  PageScroll,
  Row,
  Strip,
  TabTitle,
  useConfirm,
} from '../../components/ui';
import { useDevice, useIsOnline, useRuntime, useUser, useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useGoTo } from '../../navigation/routes';
import { useText } from '../../text';
import { NotSentCard } from './components/NotSentCard';
import { UploadsCard } from './components/UploadsCard';

export function ProfileScreen() {
  const { t, language } = useText();
  const { account, chooseLanguage } = useRuntime();
  const { store } = useWorkspace();
  const { build } = useDevice();
  const user = useUser();
  const goTo = useGoTo();
  const confirm = useConfirm();
  const isOnline = useIsOnline();

  const [signOut, isSigningOut] = useAction(async () => {
    const count = store.getState().queue.entries.length;
    const question = {
      title: t('profile.unsentTitle', { count }),
      body: t('profile.unsentBody'),
      confirmLabel: t('auth.signOut'),
      cancelLabel: t('profile.stay'),
      destructive: true,
    };
    if (count === 0 || (await confirm(question))) await account.signOut();
  });

  return (
    <Page>
      <PageScroll>
        <TabTitle title={t('profile.title')} />
        <Row wrap gap="lg">
          <InitialsTile name={user.name} size={72} />
          <Column grow>
            <AppText variant="heading">{user.name}</AppText>
            <AppText color="brand">{t(`staff.roles.${user.role}`)}</AppText>
            <AppText variant="meta" color="secondary">
              {user.email}
            </AppText>
          </Column>
        </Row>
        {isOnline ? null : <Strip tone="amber" icon="cloudOff" text={t('profile.offline')} />}
        <NotSentCard />
        {build.audience === 'office' ? null : <UploadsCard />}
        <GlassCard title={t('profile.language')}>
          <ChoiceCards
            label={t('profile.language')}
            value={language}
            choices={LANGUAGE_CHOICES}
            onChange={chooseLanguage}
          />
        </GlassCard>
        <GlassCard>
          {user.role === 'admin' ? (
            <MenuRow
              icon="building"
              label={t('company.title')}
              onPress={() => goTo.screen('Company')}
            />
          ) : null}
          <MenuRow
            icon="keyRound"
            label={t('auth.changePassword')}
            onPress={() => goTo.screen('Password')}
          />
          <MenuRow
            icon="shieldCheck"
            label={t('privacy.title')}
            onPress={() => goTo.screen('Privacy')}
          />
        </GlassCard>
        <Button
          variant="danger"
          icon="logOut"
          label={t('auth.signOut')}
          busy={isSigningOut}
          onPress={signOut}
        />
        <AppText
          centered
          variant="meta"
          color="secondary"
        >{`${t('common.appName')} ${build.version}`}</AppText>
      </PageScroll>
    </Page>
  );
}
