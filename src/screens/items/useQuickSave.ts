import type { Case } from '../../../domain/schemas/case';
import type { ItemInput } from '../../../domain/schemas/item';
import { useToast } from '../../components/ui';
import { useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../text';
import { summariseItem } from './itemText';

/** Saves a new item, and offers Undo in place of asking first. */
export function useQuickSave(record: Case) {
  const { t } = useText();
  const { work } = useWorkspace();
  const toast = useToast();
  const [undo] = useAction((id: string) =>
    work.save(record, updatedAt => [{ op: 'deleteItem', payload: { id, updatedAt } }]),
  );

  return async (item: ItemInput) => {
    await work.save(record, updatedAt => [{ op: 'saveItem', payload: { ...item, updatedAt } }]);
    toast({
      text: t('items.saved', { item: summariseItem(t, item) }),
      action: { label: t('common.undo'), onPress: () => undo(item.id) },
    });
  };
}
