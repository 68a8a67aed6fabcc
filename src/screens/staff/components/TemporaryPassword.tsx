import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  BlankState,
  Button,
  GlassCard,
  Page,
  PageFooter,
  PageScroll,
  Strip,
  useToast,
} from '../../../components/ui';
import { useDevice } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';

export interface Handover {
  name: string;
  email: string;
  password: string;
}

/** Done is the only way out, so that a stray Back cannot lose a password that is shown once. */
export function TemporaryPassword({ name, email, password }: Handover) {
  const { t } = useText();
  const { system } = useDevice();
  const navigation = useNavigation();
  const toast = useToast();
  const isDone = useRef(false);
  const [copy] = useAction(() =>
    system.copyText(password).then(() => toast({ text: t('staff.copied') })),
  );
  usePreventRemove(true, ({ data }) =>
    isDone.current
      ? navigation.dispatch(data.action)
      : toast({ text: t('staff.tapDone'), isError: true }),
  );

  function finish() {
    isDone.current = true;
    navigation.goBack();
  }

  return (
    <Page>
      <PageScroll>
        <BlankState
          icon="keyRound"
          title={t('staff.temporaryPassword')}
          body={t('staff.handOver', { name, email })}
        />
        <GlassCard>
          <AppText centered selectable variant="hero" style={styles.password}>
            {password}
          </AppText>
          <Button variant="tinted" icon="copy" label={t('staff.copy')} onPress={copy} />
        </GlassCard>
        <Strip tone="amber" text={t('staff.shownOnce')} />
      </PageScroll>
      <PageFooter>
        <Button label={t('common.done')} onPress={finish} />
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({ password: { letterSpacing: 1 } });
