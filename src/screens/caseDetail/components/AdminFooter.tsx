import { useState } from 'react';
import { isOffered } from '../../../../domain/access';
import type { Case } from '../../../../domain/schemas/case';
import { cancelSchema, returnSchema } from '../../../../domain/schemas/caseInput';
import { useOfficeChange } from '../../../api/cases/hooks';
import { TextPrompt } from '../../../components/form/TextPrompt';
import { Sheet } from '../../../components/Sheet';
import {
  Button,
  ButtonRow,
  PageFooter,
  Row,
  Strip,
  useConfirm,
  useToast,
} from '../../../components/ui';
import { useUser } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';
import { AssignForm } from '../../cases/components/AssignForm';

type Step = 'assign' | 'return' | 'close' | 'cancel';

export function AdminFooter({ record, onReviewed }: { record: Case; onReviewed: () => void }) {
  const { t } = useText();
  const goTo = useGoTo();
  const toast = useToast();
  const confirm = useConfirm();
  const change = useOfficeChange(record);
  const awaitsReview = isOffered(record, 'close', useUser());
  const [sheet, setSheet] = useState<Step>();
  const dismiss = () => setSheet(undefined);
  const { caseNo } = record;
  const assignLabel = t(record.assigneeId ? 'caseDetail.reassign' : 'caseDetail.assign');

  async function take(step: Step, body: object) {
    await change(step, body);
    dismiss();
    toast({ text: t(`caseDetail.done.${step}`, { caseNo }) });
    if (step === 'return' || step === 'close') onReviewed();
  }

  // Names the revision on screen at the tap, so work that arrives during the question stops it.
  const [close, isClosing] = useAction(async (rev: number) => {
    const isConfirmed = await confirm({
      title: t('caseDetail.closeTitle', { caseNo }),
      body: t('caseDetail.closeBody'),
      confirmLabel: t('caseDetail.closeCase'),
      cancelLabel: t('caseDetail.keepOpen'),
    });
    if (isConfirmed) await take('close', { rev });
  });

  return (
    <PageFooter>
      <Row wrap spread gap="xs">
        <Button
          variant="link"
          icon="pencil"
          label={t('common.edit')}
          onPress={() => goTo.screen('EditCase', { caseId: record.id })}
        />
        <Button
          variant="link"
          icon="userCheck"
          label={assignLabel}
          onPress={() => setSheet('assign')}
        />
        <Button
          variant="link"
          icon="ban"
          label={t('caseDetail.cancelCase')}
          onPress={() => setSheet('cancel')}
        />
      </Row>
      {awaitsReview ? (
        <ButtonRow>
          <Button
            grow
            variant="danger"
            icon="undo"
            label={t('caseDetail.return')}
            onPress={() => setSheet('return')}
          />
          <Button
            grow
            icon="check"
            label={t('caseDetail.close')}
            busy={isClosing}
            onPress={() => close(record.rev)}
          />
        </ButtonRow>
      ) : null}

      {sheet === 'assign' ? (
        <Sheet title={`${assignLabel} ${caseNo}`} onClose={dismiss}>
          <AssignForm
            rows={[record]}
            saveLabel={assignLabel}
            onAssign={assigneeId => take('assign', { assigneeId })}
          />
        </Sheet>
      ) : null}
      {sheet === 'return' ? (
        <Sheet title={t('caseDetail.returnWithComment')} onClose={dismiss}>
          <TextPrompt
            multiline
            label={t('caseDetail.comment')}
            hint={t('caseDetail.commentHint')}
            schema={returnSchema.shape.comment}
            saveLabel={t('caseDetail.returnCase')}
            onSave={comment => take('return', { comment })}
          />
        </Sheet>
      ) : null}
      {sheet === 'cancel' ? (
        <Sheet title={t('caseDetail.cancelTitle', { caseNo })} onClose={dismiss}>
          <Strip tone="amber" text={t('caseDetail.cancelWarning')} />
          <TextPrompt
            multiline
            destructive
            label={t('caseDetail.cancelReason')}
            schema={cancelSchema.shape.reason}
            saveLabel={t('caseDetail.cancelCase')}
            onSave={reason => take('cancel', { reason })}
          />
        </Sheet>
      ) : null}
    </PageFooter>
  );
}
