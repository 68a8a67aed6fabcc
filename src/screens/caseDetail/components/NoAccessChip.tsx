import { v4 as newId } from 'uuid';
import type { Case } from '../../../../domain/schemas/case';
import { useSharedChange } from '../../../api/cases/hooks';
import { Chip, ChipRow, useToast } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';

export function NoAccessChip({ record }: { record: Case }) {
  const { t } = useText();
  const toast = useToast();
  const change = useSharedChange(record);
  const [report] = useAction(async () => {
    await change('addNote', { id: newId(), kind: 'no_access', text: '' });
    toast({ text: t('notes.noAccessSaved') });
  });
  return (
    <ChipRow>
      <Chip icon="doorClosed" label={t('notes.noAccess')} onPress={report} />
    </ChipRow>
  );
}
