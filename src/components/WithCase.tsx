import { useState, type ReactNode } from 'react';
import { useWorkingCase } from '../api/cases/hooks';
import type { WorkingCase } from '../sync/replay';
import { useText } from '../text';
import { LoadingPage, PlainPage } from './PlainPage';
import { BlankState } from './ui';

interface Props {
  id: string;
  /** For an editor: it stays open if the case leaves, so that what was entered can still be saved. */
  outlivesCase?: boolean;
  /** In place of the plain skeleton. */
  whileLoading?: ReactNode;
  children: (working: WorkingCase) => ReactNode;
}

/** Renders a screen about one case, or says why it cannot. */
export function WithCase({ id, outlivesCase, whileLoading, children }: Props) {
  const { t } = useText();
  const { working, error, isLoading, retry } = useWorkingCase(id);
  const [lastSeen, setLastSeen] = useState<WorkingCase>();
  if (outlivesCase && working && working !== lastSeen) setLastSeen(working);

  const shown = working ?? lastSeen;
  if (shown) return children(shown);
  if (isLoading && whileLoading) return whileLoading;
  if (isLoading || error)
    return <LoadingPage title={t('caseDetail.title')} error={error} onRetry={retry} />;
  return (
    <PlainPage title={t('caseDetail.title')}>
      <BlankState
        icon="search"
        title={t('caseDetail.notFound')}
        body={t('caseDetail.notFoundBody')}
      />
    </PlainPage>
  );
}
