import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  missingForSubmit,
  SUBMIT_REQUIREMENTS,
  type SubmitRequirement,
} from '../../../../domain/requirements';
import type { Case } from '../../../../domain/schemas/case';
import { Sheet } from '../../../components/Sheet';
import {
  AppText,
  Button,
  ButtonRow,
  Icon,
  MenuRow,
  PageFooter,
  Row,
  Tappable,
  useToast,
  type IconName,
} from '../../../components/ui';
import { useWorkspace } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';
import { colors, space, TOUCH } from '../../../theme';
import { KIND_ICONS } from '../../items/itemText';

const REQUIREMENT_ICONS: Record<SubmitRequirement, IconName> = {
  ...KIND_ICONS,
  check_in: 'mapPin',
  photo: 'camera',
};

interface Props {
  record: Case;
  onFix: (requirement: SubmitRequirement) => void;
}

const Requirement = memo(function Requirement({
  requirement,
  isMet,
  onFix,
}: Pick<Props, 'onFix'> & { requirement: SubmitRequirement; isMet: boolean }) {
  const { t } = useText();
  const color = isMet ? 'success' : 'secondary';
  const name = t(`submit.short.${requirement}`);
  return (
    <Tappable
      aria-label={t(isMet ? 'submit.met' : 'submit.unmet', { name })}
      onPress={() => onFix(requirement)}
      style={styles.requirement}
    >
      <Icon name={isMet ? 'circleCheck' : 'circle'} size={16} color={colors[color]} />
      <AppText variant="meta" color={color}>
        {name}
      </AppText>
    </Tappable>
  );
});

export function TechnicianFooter({ record, onFix }: Props) {
  const { t } = useText();
  const { work } = useWorkspace();
  const toast = useToast();
  const [isBlocked, setIsBlocked] = useState(false);
  const missing = missingForSubmit(record);
  const needsCheckIn = missing.includes('check_in');
  const [submit, isSubmitting] = useAction(async () => {
    if (missing.length > 0) return setIsBlocked(true);
    await work.save(record, () => [{ op: 'submit', payload: {} }]);
    // Also replaces any toast whose Undo would now change a submitted case.
    toast({ text: t('submit.done') });
  });

  function fix(requirement: SubmitRequirement) {
    setIsBlocked(false);
    onFix(requirement);
  }

  return (
    <PageFooter>
      <Row wrap spread style={styles.checklist}>
        {SUBMIT_REQUIREMENTS.map(each => (
          <Requirement
            key={each}
            requirement={each}
            isMet={!missing.includes(each)}
            onFix={onFix}
          />
        ))}
      </Row>
      <ButtonRow>
        {needsCheckIn ? (
          <Button
            grow
            icon="mapPin"
            label={t('checkIn.action')}
            onPress={() => onFix('check_in')}
          />
        ) : null}
        <Button
          grow
          icon="send"
          variant={needsCheckIn ? 'tinted' : 'main'}
          label={t('submit.action')}
          busy={isSubmitting}
          onPress={submit}
        />
      </ButtonRow>
      {isBlocked ? (
        <Sheet title={t('submit.blockedTitle')} onClose={() => setIsBlocked(false)}>
          <AppText color="secondary">{t('submit.blockedBody')}</AppText>
          {missing.map(requirement => (
            <MenuRow
              key={requirement}
              icon={REQUIREMENT_ICONS[requirement]}
              label={t(`submit.missing.${requirement}`)}
              onPress={() => fix(requirement)}
            />
          ))}
        </Sheet>
      ) : null}
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  checklist: { rowGap: 0, marginTop: -space.sm, marginBottom: -space.sm },
  requirement: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
