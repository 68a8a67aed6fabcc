import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useText } from '../../text';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Dialog } from './Dialog';

export interface Question {
  /** Names the record. */
  title: string;
  /** Says the consequence. */
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

export const useConfirm = (): Confirm => use(ConfirmContext);

export function useDiscardQuestion(): Question {
  const { t } = useText();
  return {
    title: t('common.discardTitle'),
    body: t('common.discardBody'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  };
}

export function ConfirmationHost({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (isConfirmed: boolean) => () => {
    setOpen(undefined);
    open?.resolve(isConfirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open ? (
        <Dialog label={open.title} width={350} onClose={answer(false)}>
          <AppText role="heading" variant="section">
            {open.title}
          </AppText>
          <AppText color="secondary">{open.body}</AppText>
          <ButtonRow>
            <Button grow variant="grey" label={open.cancelLabel} onPress={answer(false)} />
            <Button
              grow
              variant={open.destructive ? 'destructive' : 'main'}
              label={open.confirmLabel}
              onPress={answer(true)}
            />
          </ButtonRow>
        </Dialog>
      ) : null}
    </ConfirmContext>
  );
}
