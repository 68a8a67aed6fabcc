import { StyleSheet } from 'react-native';
import { useIsOnline } from '../hooks/contexts';
import { useLaggingUserState } from '../hooks/useLaggingUserState';
import { useGoTo } from '../navigation/routes';
import { useText } from '../text';
import { radii, space, tones, TOUCH } from '../theme';
import { AppText, Icon, Row, Tappable } from './ui';

/** Shows while the app is offline or has work to send, and leads to the queue in Profile. */
export function ConnectionBanner({ onlyOffline = false }: { onlyOffline?: boolean }) {
  const { t } = useText();
  const goTo = useGoTo();
  const isOnline = useIsOnline();
  const waiting = useLaggingUserState(state => state.queue.entries.length);
  const stuck = useLaggingUserState(
    ({ queue }) => queue.notSent.length + queue.entries.filter(entry => entry.refused).length,
  );
  if (isOnline && (onlyOffline || waiting + stuck === 0)) return null;

  const needsAttention = isOnline && stuck > 0;
  const { text: color, fill } = needsAttention ? tones.red : tones.amber;
  const online = needsAttention ? t('queue.stuck', { total: stuck }) : t('queue.sending');
  return (
    <Tappable
      onPress={() => goTo.tab('Profile')}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon name={isOnline ? 'cloudUpload' : 'cloudOff'} color={color} />
      <Row grow wrap spread style={styles.words}>
        <AppText variant="label" style={{ color }}>
          {isOnline ? online : t('queue.offline')}
        </AppText>
        {waiting > 0 && !needsAttention ? (
          <AppText variant="meta" style={{ color }}>
            {t('queue.waitingCount', { total: waiting })}
          </AppText>
        ) : null}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.inner,
  },
  words: { rowGap: 0 },
});
