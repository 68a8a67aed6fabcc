import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm, useDiscardQuestion, type Question } from '../ui';

/** Asks before a screen with unsaved input goes, by any route. Returns the way out after a save. */
export function useLeaveGuard(hasUnsaved: boolean, wording?: Partial<Question>): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const question = useDiscardQuestion();
  const isDone = useRef(false);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (isDone.current || (await confirm({ ...question, ...wording }))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    if (isDone.current) return;
    isDone.current = true;
    navigation.goBack();
  };
}
