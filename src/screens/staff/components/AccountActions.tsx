import { Refusal } from '../../../../domain/errors';
import type { StaffMember } from '../../../../domain/schemas/user';
import { useEditStaff, useNewTemporaryPassword } from '../../../api/staff/hooks';
import { Button, GlassCard, useConfirm, useToast } from '../../../components/ui';
import { useUser } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';
import type { Handover } from './TemporaryPassword';

export interface AccountProps {
  member: StaffMember;
  onReset: (handover: Handover) => void;
}

export function AccountActions({ member, onReset }: AccountProps) {
  const { t } = useText();
  const confirm = useConfirm();
  const toast = useToast();
  const editStaff = useEditStaff();
  const newTemporaryPassword = useNewTemporaryPassword();
  const { id, name, active, openCases } = member;
  const isOwn = useUser().id === id;

  const [reset, isResetting] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('staff.resetTitle', { name }),
      body: t('staff.resetBody'),
      confirmLabel: t('staff.reset'),
      cancelLabel: t('common.keep'),
    });
    if (isConfirmed) onReset({ ...member, password: await newTemporaryPassword(id) });
  });

  const confirmDeactivation = () =>
    confirm({
      title: t('staff.deactivateTitle', { name }),
      body: [
        t('staff.deactivateBody'),
        openCases > 0 ? t('staff.keepsCases', { count: openCases }) : [],
      ]
        .flat()
        .join('\n'),
      confirmLabel: t('staff.deactivate'),
      cancelLabel: t('staff.keepActive'),
      destructive: true,
    });

  const [toggle, isToggling] = useAction(async () => {
    if (isOwn) throw new Refusal('own_account');
    if (active && !(await confirmDeactivation())) return;
    await editStaff({ id, active: !active });
    toast({ text: t(active ? 'staff.nowDeactivated' : 'staff.nowActive', { name }) });
  });

  return (
    <GlassCard title={t('staff.account')}>
      {/* Resetting your own would sign you out before you saw the new password. */}
      {isOwn ? null : (
        <Button
          variant="tinted"
          icon="keyRound"
          label={t('staff.reset')}
          busy={isResetting}
          onPress={reset}
        />
      )}
      <Button
        variant={active ? 'danger' : 'tinted'}
        icon={active ? 'userX' : 'userCheck'}
        label={t(active ? 'staff.deactivate' : 'staff.reactivate')}
        busy={isToggling}
        onPress={toggle}
      />
    </GlassCard>
  );
}
