import { StyleSheet, View } from 'react-native';
import type { Overview } from '../../../../domain/schemas/office';
import { AppText, FoldedList, GlassCard, Pill, Row, Tappable, Track } from '../../../components/ui';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';
import { space, TOUCH } from '../../../theme';

export function WorkloadCard({ workload }: Pick<Overview, 'workload'>) {
  const { t } = useText();
  const goTo = useGoTo();
  const heaviest = Math.max(1, ...workload.map(each => each.open));
  return (
    <GlassCard title={t('office.workload')}>
      {workload.length === 0 ? (
        <AppText color="secondary">{t('caseDetail.noTechnicians')}</AppText>
      ) : null}
      <FoldedList rows={workload} first={8}>
        {({ id, name, active, open, overdue }) => (
          <Tappable
            key={id}
            onPress={() => goTo.tab('Cases', { assigneeId: id })}
            style={styles.row}
          >
            <Row wrap spread>
              <AppText>{name}</AppText>
              <Row wrap gap="xs">
                {active ? null : <Pill tone="grey" label={t('staff.deactivated')} />}
                {overdue > 0 ? (
                  <Pill tone="red" label={t('office.overdueCount', { total: overdue })} />
                ) : null}
                <Pill tone="blue" label={t('office.openCount', { total: open })} />
              </Row>
            </Row>
            <View aria-hidden>
              <Track percent={(100 * open) / heaviest} label={name} />
            </View>
          </Tappable>
        )}
      </FoldedList>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, justifyContent: 'center', gap: space.sm },
});
