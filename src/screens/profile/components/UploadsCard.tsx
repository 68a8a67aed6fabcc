import {
  AppText,
  Button,
  FoldedList,
  GlassCard,
  Pill,
  Row,
  Strip,
  useToast,
} from '../../../components/ui';
import { useUserState, useWorkspace } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { hasFailed } from '../../../redux/queue/entry';
import { useText } from '../../../text';
import { EntryRow } from './EntryRow';

export function UploadsCard() {
  const { t } = useText();
  const { work, refresh } = useWorkspace();
  const toast = useToast();
  const { entries, unreadable } = useUserState(state => state.queue);
  const failed = entries.filter(hasFailed);
  const [retry, isRetrying] = useAction(async () => {
    work.retry();
    await refresh();
    if (entries.length === 0) toast({ text: t('queue.upToDate') });
  });

  return (
    <GlassCard title={t('queue.title')}>
      <Row wrap>
        <Pill
          tone={entries.length > 0 ? 'amber' : 'green'}
          label={t('queue.waitingCount', { total: entries.length - failed.length })}
        />
        {failed.length > 0 ? (
          <Pill tone="red" label={t('queue.failedCount', { total: failed.length })} />
        ) : null}
      </Row>
      <AppText color="secondary">
        {t(entries.length > 0 ? 'queue.keptHere' : 'queue.empty')}
      </AppText>
      {unreadable.length > 0 ? (
        <Strip tone="amber" text={t('queue.unreadable', { count: unreadable.length })} />
      ) : null}
      <Button
        variant="tinted"
        icon="refreshCw"
        label={t('queue.retryAll')}
        busy={isRetrying}
        onPress={retry}
      />
      <FoldedList rows={[...failed, ...entries.filter(entry => !hasFailed(entry))]} first={6}>
        {entry => <EntryRow key={entry.id} entry={entry} />}
      </FoldedList>
    </GlassCard>
  );
}
