import { describeFailure } from '../api/failure';
import { useText } from '../text';
import { BlankState, Button, CardBones, Strip } from './ui';

/** Says why an action failed, or nothing when it has not. */
export function FailureStrip({ error }: { error: unknown }) {
  const { t } = useText();
  return error ? <Strip text={describeFailure(t, error)} /> : null;
}

export interface LoadingProps {
  error: unknown;
  onRetry: () => void;
  withTile?: boolean;
}

/** In place of data that is not here: skeletons, or why it failed to load. */
export function Loading({ error, onRetry, withTile }: LoadingProps) {
  const { t } = useText();
  if (!error) return <CardBones withTile={withTile} />;
  return (
    <BlankState
      icon="cloudOff"
      tone="red"
      title={t('common.loadFailed')}
      body={describeFailure(t, error)}
    >
      <Button variant="tinted" icon="refreshCw" label={t('common.retry')} onPress={onRetry} />
    </BlankState>
  );
}
