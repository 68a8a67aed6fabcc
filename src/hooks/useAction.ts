import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { describeFailure } from '../api/failure';
import { useToast } from '../components/ui';
import { useText } from '../text';

/** For a button outside a form: a second tap is ignored while it runs, and a failure is shown. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { t } = useText();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Args) {
    if (isRunning.current) return;
    setIsBusy((isRunning.current = true));
    try {
      await action(...args);
    } catch (error) {
      toast({ text: describeFailure(t, error), isError: true });
    } finally {
      setIsBusy((isRunning.current = false));
    }
  }
  // One function for the component's life, so that memoised children are not drawn again.
  const latest = useRef(run);
  useLayoutEffect(() => void (latest.current = run));
  return [useCallback((...args: Args) => latest.current(...args), []), isBusy] as const;
}
