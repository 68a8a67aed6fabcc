import { formatDayAndTime } from '../../../../locales/dateText';
import { QueueTag } from '../../../components/QueueTag';
import { AppText, Column, IconTile, Row } from '../../../components/ui';
import { useText } from '../../../text';
import { accuracyText } from '../locationText';
import { entryAbout } from '../pending';
import { CasePart, type PartProps } from './CasePart';
import { NoAccessChip } from './NoAccessChip';

export function CheckInsPart({
  record,
  pending,
  today,
  canEdit,
  onCheckIn,
}: PartProps & { onCheckIn: () => void }) {
  const { t } = useText();
  const hasAny = record.checkIns.length > 0;
  return (
    <CasePart
      title={t('checkIn.title')}
      // Until the first one, the footer holds the button.
      action={
        canEdit && hasAny && { label: t('checkIn.again'), icon: 'mapPin', onPress: onCheckIn }
      }
      emptyText={!hasAny && t('checkIn.none')}
    >
      {[...record.checkIns].reverse().map(({ id, lat, lng, ...checkIn }) => (
        <Row key={id} gap="md">
          <IconTile icon="mapPin" tone={lat === null ? 'grey' : 'green'} />
          <Column grow>
            <Row wrap>
              <AppText>{formatDayAndTime(t, checkIn.arrivedAt, today)}</AppText>
              <QueueTag entry={entryAbout(pending, id)} />
            </Row>
            <AppText variant="meta">{checkIn.userName}</AppText>
            <AppText selectable variant="meta" color={checkIn.lowAccuracy ? 'queued' : 'secondary'}>
              {lat === null || lng === null
                ? t('checkIn.notRecorded')
                : `${lat.toFixed(5)}, ${lng.toFixed(5)} ${accuracyText(t, checkIn.accuracyM, checkIn.lowAccuracy)}`}
            </AppText>
          </Column>
        </Row>
      ))}
      {canEdit ? <NoAccessChip record={record} /> : null}
    </CasePart>
  );
}
