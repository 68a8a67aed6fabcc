import { useTranslation } from 'react-i18next';
import { useUserState } from '../hooks/contexts';
import { hasFailed, type QueueEntry } from '../redux/queue/entry';
import { Pill } from './ui';

/** Marks something that the server does not have yet. */
export function QueueTag({ entry }: { entry: QueueEntry | undefined }) {
  const { t } = useTranslation();
  const isSending = useUserState(
    ({ activity }) => entry !== undefined && entry.id in activity.sending,
  );
  if (!entry) return null;
  if (isSending) return <Pill tone="blue" icon="cloudUpload" label={t('queue.tags.sending')} />;
  if (hasFailed(entry))
    return <Pill tone="red" icon="circleAlert" label={t('queue.tags.failed')} />;
  return <Pill tone="amber" icon="clock" label={t('queue.tags.waiting')} />;
}
