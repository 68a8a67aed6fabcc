import { QueueTag } from '../../../components/QueueTag';
import { AppText, Button, Column, Hairline, Row, Track } from '../../../components/ui';
import { useUserState, useWorkspace } from '../../../hooks/contexts';
import { hasFailed, type QueueEntry } from '../../../redux/queue/entry';
import { useText } from '../../../text';
import { describeEntry, describeFault } from '../entryText';
import { useEntryActions } from '../useEntryActions';

export function EntryRow({ entry }: { entry: QueueEntry }) {
  const { t } = useText();
  const { work } = useWorkspace();
  const { share, discard } = useEntryActions(entry.caseNo, [entry]);
  const sent = useUserState(state => state.activity.sending[entry.id]);
  const fault = describeFault(t, entry);
  return (
    <Column gap="xs">
      <Hairline />
      <Row wrap spread>
        <AppText variant="meta" color="secondary">
          {entry.caseNo}
        </AppText>
        <QueueTag entry={entry} />
      </Row>
      <AppText numberOfLines={3}>{describeEntry(t, entry)}</AppText>
      {sent !== undefined && entry.op === 'addPhoto' ? (
        <Track percent={sent * 100} label={t('queue.tags.sending')} />
      ) : null}
      {fault ? (
        <AppText variant="meta" color={hasFailed(entry) ? 'danger' : 'secondary'}>
          {fault}
        </AppText>
      ) : null}
      {hasFailed(entry) ? (
        <Row wrap spread>
          <Button
            variant="link"
            icon="refreshCw"
            label={t('common.retry')}
            onPress={() => work.retry([entry.id])}
          />
          <Button variant="link" icon="share" label={t('queue.share')} onPress={share} />
          <Button variant="link" icon="trash" label={t('common.discard')} onPress={discard} />
        </Row>
      ) : null}
    </Column>
  );
}
