import { StyleSheet, View } from 'react-native';
import { hongKongTime } from '../../../../domain/dates';
import type { AlertKind, CaseAlert } from '../../../../domain/schemas/alert';
import {
  AppText,
  Column,
  GlassCard,
  IconButton,
  IconTile,
  Row,
  Tappable,
  type IconName,
} from '../../../components/ui';
import { useText } from '../../../text';
import { colors, radii, space, type Tone } from '../../../theme';

const LOOKS: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  assigned: { icon: 'clipboardList', tone: 'blue' },
  due_soon: { icon: 'calendarClock', tone: 'amber' },
  overdue: { icon: 'clock', tone: 'red' },
  returned: { icon: 'undo', tone: 'red' },
  submitted: { icon: 'inbox', tone: 'purple' },
  no_access: { icon: 'doorClosed', tone: 'amber' },
};

interface Props {
  alert: CaseAlert;
  onOpen: () => void;
  onMarkRead: () => void;
}

export function AlertCard({ alert, onOpen, onMarkRead }: Props) {
  const { t } = useText();
  return (
    <GlassCard style={[styles.card, !alert.read && styles.unread]}>
      <Tappable onPress={onOpen} style={styles.body}>
        <IconTile {...LOOKS[alert.kind]} size={44} />
        <Column grow>
          <Row>
            <AppText variant="strong">{t(`alerts.kinds.${alert.kind}`)}</AppText>
            {alert.read ? null : <View style={styles.dot} />}
          </Row>
          <AppText>{alert.siteAddress}</AppText>
          <AppText
            variant="meta"
            color="secondary"
          >{`${alert.caseNo} · ${hongKongTime(alert.sentAt)}`}</AppText>
        </Column>
      </Tappable>
      {alert.read ? null : (
        <IconButton
          variant="plain"
          icon="check"
          label={t('alerts.markRead')}
          onPress={onMarkRead}
        />
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, marginBottom: space.md },
  unread: { backgroundColor: colors.unread, borderColor: colors.selectedEdge },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
  },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.brand },
});
