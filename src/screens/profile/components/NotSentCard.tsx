import {
  AppText,
  Button,
  ButtonRow,
  Column,
  FoldedList,
  GlassCard,
  Hairline,
} from '../../../components/ui';
import { useUserState, useWorkspace } from '../../../hooks/contexts';
import type { QueueEntry } from '../../../redux/queue/entry';
import { groupByCase } from '../../../sync/replay';
import { useText } from '../../../text';
import { describeEntry, describeFault } from '../entryText';
import { useEntryActions } from '../useEntryActions';

function CaseGroup({ first, entries }: { first: QueueEntry; entries: QueueEntry[] }) {
  const { t } = useText();
  const { work, actor } = useWorkspace();
  const { share, isSharing, discard } = useEntryActions(first.caseNo, entries);
  const isMineAgain = useUserState(({ cases }) => {
    const record = cases[first.caseId];
    return record?.assigneeId === actor.id && record.status !== 'closed';
  });
  return (
    <Column gap="sm">
      <Hairline />
      <AppText variant="strong">{first.caseNo}</AppText>
      <AppText variant="label" color="danger">
        {describeFault(t, first)}
      </AppText>
      <FoldedList rows={entries} first={4}>
        {entry => (
          <AppText key={entry.id} numberOfLines={3}>
            {describeEntry(t, entry)}
          </AppText>
        )}
      </FoldedList>
      {isMineAgain ? (
        <Button
          icon="send"
          label={t('queue.sendAgain')}
          onPress={() => work.sendAgain(entries.map(entry => entry.id))}
        />
      ) : null}
      <ButtonRow>
        <Button
          grow
          variant="tinted"
          icon="share"
          label={t('queue.share')}
          busy={isSharing}
          onPress={share}
        />
        <Button grow variant="danger" label={t('common.discard')} onPress={discard} />
      </ButtonRow>
    </Column>
  );
}

export function NotSentCard() {
  const { t } = useText();
  const notSent = useUserState(state => state.queue.notSent);
  return notSent.length > 0 ? (
    <GlassCard title={t('queue.notSent')}>
      <AppText color="secondary">{t('queue.notSentBody')}</AppText>
      {[...groupByCase(notSent)].map(([caseId, entries]) =>
        entries[0] ? <CaseGroup key={caseId} first={entries[0]} entries={entries} /> : null,
      )}
    </GlassCard>
  ) : null;
}
