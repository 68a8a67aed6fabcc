import { useUserState } from '../hooks/contexts';
import { hasFailed, type QueueEntry } from '../redux/queue/entry';
import { useText } from '../text';
import { Pill } from './ui';

const LOOKS = {
  sending: { tone: 'blue', icon: 'cloudUpload' },
  failed: { tone: 'red', icon: 'circleAlert' },
  waiting: { tone: 'amber', icon: 'clock' },
} as const;

interface Props {
  entry: QueueEntry;
  /** Without its icon, to fit on a thumbnail. */
  compact?: boolean;
}

function Tag({ entry, compact }: Props) {
  const { t } = useText();
  const isSending = useUserState(({ activity }) => entry.id in activity.sending);
  const atRest = hasFailed(entry) ? 'failed' : 'waiting';
  const state = isSending ? 'sending' : atRest;
  const { tone, icon } = LOOKS[state];
  return <Pill tone={tone} icon={compact ? undefined : icon} label={t(`queue.tags.${state}`)} />;
}

/** Marks something that the server does not have yet. */
export const QueueTag = ({ entry, compact }: Partial<Props>) =>
  entry ? <Tag entry={entry} compact={compact} /> : null;
