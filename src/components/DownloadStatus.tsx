import type { useDownload } from '../api/files/hooks';
import { useIsOnline } from '../hooks/contexts';
import { useText } from '../text';
import { FailureStrip } from './FailureNotices';
import { Strip } from './ui';

export function DownloadStatus({ download }: { download: ReturnType<typeof useDownload> }) {
  const { t } = useText();
  const isOnline = useIsOnline();
  if (download.isPending) {
    const megabytes = (download.receivedBytes / 1e6).toFixed(1);
    const text =
      download.receivedBytes > 0 ? t('common.downloading', { megabytes }) : t('common.preparing');
    return <Strip tone="blue" icon="download" text={text} />;
  }
  if (!isOnline) return <Strip tone="amber" icon="cloudOff" text={t('common.needsConnection')} />;
  return <FailureStrip error={download.error} />;
}
