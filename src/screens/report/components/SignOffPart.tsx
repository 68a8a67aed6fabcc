import { StyleSheet, View } from 'react-native';
import { hasChangedSinceSignOff } from '../../../../domain/signOff';
import { formatDayAndTime } from '../../../../locales/dateText';
import { QueueTag } from '../../../components/QueueTag';
import { Fact, Row, Strip } from '../../../components/ui';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';
import { CasePart, type PartProps } from '../../caseDetail/components/CasePart';
import { entryAbout } from '../../caseDetail/pending';
import { Signature } from './Signature';

export function SignOffPart({ record, pending, today, canEdit }: PartProps) {
  const { t } = useText();
  const goTo = useGoTo();
  const { signOff } = record;
  return (
    <CasePart
      title={t('signOff.title')}
      tag={signOff && <QueueTag entry={entryAbout(pending, signOff.id)} />}
      action={
        canEdit && {
          label: t(signOff ? 'signOff.again' : 'signOff.start'),
          icon: 'penLine',
          onPress: () => goTo.screen('SignOff', { caseId: record.id }),
        }
      }
      emptyText={!signOff && t('signOff.none')}
    >
      {signOff ? (
        <Row wrap gap="md">
          <View style={styles.signature}>
            <Signature strokes={signOff.strokes} />
          </View>
          <Fact label={formatDayAndTime(t, signOff.signedAt, today)} value={signOff.name} />
        </Row>
      ) : null}
      {hasChangedSinceSignOff(record) ? (
        <Strip tone="amber" text={t('signOff.changedSince')} />
      ) : null}
    </CasePart>
  );
}

const styles = StyleSheet.create({ signature: { width: 140 } });
