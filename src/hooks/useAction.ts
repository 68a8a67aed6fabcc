import { useRef, useState } from 'react';
import { describeFailure } from '../api/failure';
import { useToast } from '../components/ui';
import { useText } from '../text';
import { useStableCallback } from './useStableCallback';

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
  return [useStableCallback(run), isBusy] as const;
}
