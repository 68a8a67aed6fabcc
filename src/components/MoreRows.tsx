import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useText } from '../text';
import { FailureStrip } from './FailureNotices';
import { Button, CardBones, Column } from './ui';

/** The foot of a paged list: loading, failed, or the way to the next page. */
export function MoreRows({ pages }: { pages: UseInfiniteQueryResult }) {
  const { t } = useText();
  if (pages.isPending || pages.isPlaceholderData) return <CardBones count={1} />;
  if (pages.data && !pages.hasNextPage) return null;
  return (
    <Column gap="sm">
      {!pages.data || pages.isFetchNextPageError ? <FailureStrip error={pages.error} /> : null}
      <Button
        variant="tinted"
        label={t(pages.data ? 'common.showMore' : 'common.retry')}
        busy={pages.isFetchingNextPage}
        onPress={pages.data ? pages.fetchNextPage : pages.refetch}
      />
    </Column>
  );
}
