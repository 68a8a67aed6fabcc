import type { StaffMember } from '../../../../domain/schemas/user';
import {
  AppText,
  Column,
  Hairline,
  InitialsTile,
  Pill,
  Row,
  TappableCard,
} from '../../../components/ui';
import { useText } from '../../../text';

export function StaffCard({ member, onPress }: { member: StaffMember; onPress: () => void }) {
  const { t } = useText();
  const { name, email, phone, role, active, openCases } = member;
  const details = [
    t(`staff.roles.${role}`),
    phone,
    role === 'technician' && t('staff.openCases', { count: openCases }),
  ];
  return (
    <TappableCard onPress={onPress}>
      <Row gap="md">
        <InitialsTile name={name} tone={active ? 'blue' : 'grey'} />
        <Column grow>
          <Row wrap spread gap="xs">
            <AppText variant="strong">{name}</AppText>
            <Pill
              tone={active ? 'green' : 'grey'}
              label={t(active ? 'staff.active' : 'staff.deactivated')}
            />
          </Row>
          <AppText variant="meta" color="secondary">
            {email}
          </AppText>
        </Column>
      </Row>
      <Hairline />
      <AppText variant="meta">{details.filter(Boolean).join(' · ')}</AppText>
    </TappableCard>
  );
}
