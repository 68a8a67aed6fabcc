import { useState } from 'react';
import type { CaseSummary } from '../../../../domain/schemas/case';
import { useAssignCases } from '../../../api/office/hooks';
import { Sheet } from '../../../components/Sheet';
import { AppText, Button, ButtonRow, PageFooter, Row, useToast } from '../../../components/ui';
import { useText } from '../../../text';
import { AssignForm } from '../../cases/components/AssignForm';
import type { Selection } from '../useSelection';

export function SelectionBar({ selection, shown }: { selection: Selection; shown: CaseSummary[] }) {
  const { t } = useText();
  const toast = useToast();
  const assignCases = useAssignCases();
  const [isChoosing, setIsChoosing] = useState(false);
  const rows = [...(selection.ticked?.values() ?? [])];
  const count = rows.length;

  async function assign(assigneeId: string) {
    await assignCases({ assigneeId, ids: rows.map(row => row.id) });
    selection.stop();
    toast({ text: t('office.assigned', { count }) });
  }

  return (
    <PageFooter opaque>
      <Row wrap spread>
        <AppText variant="strong">
          {count > 0 ? t('office.selected', { total: count }) : t('office.tickCases')}
        </AppText>
        <Button
          variant="link"
          label={t('office.selectShown')}
          onPress={() => selection.tickAll(shown)}
        />
      </Row>
      <ButtonRow>
        <Button grow variant="grey" label={t('common.cancel')} onPress={selection.stop} />
        {count > 0 ? (
          <Button
            grow
            icon="userCheck"
            label={t('office.assignTo')}
            onPress={() => setIsChoosing(true)}
          />
        ) : null}
      </ButtonRow>
      {isChoosing ? (
        <Sheet title={t('office.assignTitle', { count })} onClose={() => setIsChoosing(false)}>
          <AssignForm rows={rows} saveLabel={t('caseDetail.assign')} onAssign={assign} />
        </Sheet>
      ) : null}
    </PageFooter>
  );
}
