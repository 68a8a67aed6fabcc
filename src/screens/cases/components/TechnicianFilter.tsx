import { useState } from 'react';
import { useStaff } from '../../../api/staff/hooks';
import { Sheet } from '../../../components/Sheet';
import { Chip, ChipRow } from '../../../components/ui';
import { useText } from '../../../text';

interface Props {
  value?: string;
  onChange: (assigneeId?: string) => void;
}

export function TechnicianFilter({ value, onChange }: Props) {
  const { t } = useText();
  const [isOpen, setIsOpen] = useState(false);
  const technicians = useStaff().data?.filter(member => member.role === 'technician') ?? [];
  const label =
    technicians.find(member => member.id === value)?.name ?? t('staff.roles.technician');
  const choose = (id?: string) => () => {
    setIsOpen(false);
    onChange(id);
  };
  return (
    <>
      <Chip
        icon="user"
        label={label}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet title={t('cases.filterByTechnician')} onClose={() => setIsOpen(false)}>
          <ChipRow>
            <Chip label={t('cases.allTechnicians')} selected={!value} onPress={choose()} />
            {technicians.map(({ id, name }) => (
              <Chip key={id} label={name} selected={id === value} onPress={choose(id)} />
            ))}
          </ChipRow>
        </Sheet>
      ) : null}
    </>
  );
}
