import { StyleSheet } from 'react-native';
import type { Overview } from '../../../../domain/schemas/office';
import { formatDate } from '../../../../locales/dateText';
import { AppText, BlueCard, ButtonRow, Column, Icon, Row, Tappable } from '../../../components/ui';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';
import { colors, radii, space } from '../../../theme';

const QUEUES = [
  ['overdue', { view: 'overdue' }],
  ['dueSoon', { view: 'due_soon' }],
  ['toReview', { status: 'submitted' }],
  ['unassigned', { status: 'draft' }],
] as const;

export function NeedsAttention({ overview, today }: { overview: Overview; today: string }) {
  const { t } = useText();
  const goTo = useGoTo();
  return (
    <BlueCard>
      <Row wrap spread>
        <AppText variant="section" color="white">
          {t('staff.openCases', { count: overview.open })}
        </AppText>
        <AppText color="onBrandSoft">{formatDate(t, today, 'weekday')}</AppText>
      </Row>
      <ButtonRow>
        {QUEUES.map(([name, filter]) => (
          <Tappable key={name} onPress={() => goTo.tab('Cases', filter)} style={styles.count}>
            <Column style={styles.words}>
              <AppText variant="title" color="white">
                {String(overview[name])}
              </AppText>
              <AppText variant="label" color="white">
                {t(`cases.views.${name}`)}
              </AppText>
            </Column>
            <Icon name="chevronRight" color={colors.white} />
          </Tappable>
        ))}
      </ButtonRow>
    </BlueCard>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    minWidth: '48.3%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radii.inner,
    backgroundColor: colors.wellOnBrand,
  },
  words: { flexGrow: 1 },
});
