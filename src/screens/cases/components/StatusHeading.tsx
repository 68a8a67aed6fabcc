import { StyleSheet } from 'react-native';
import type { CaseStatus } from '../../../../domain/schemas/case';
import { SEARCH_COUNT_LIMIT } from '../../../../domain/schemas/caseFilter';
import { AppText, Icon, Pill, Row, Tappable } from '../../../components/ui';
import { useText } from '../../../text';
import { colors, TOUCH } from '../../../theme';
import { STATUS_TONES } from './CaseBadges';

interface Props {
  status: CaseStatus;
  count: number;
  isOpen: boolean;
  isSearch: boolean;
  onToggle: (status: CaseStatus, isOpen: boolean) => void;
}

export function StatusHeading({ status, count, isOpen, isSearch, onToggle }: Props) {
  const { t } = useText();
  const isCapped = isSearch && count > SEARCH_COUNT_LIMIT;
  return (
    <Tappable
      disabled={count === 0}
      aria-expanded={isOpen}
      onPress={() => onToggle(status, !isOpen)}
      style={styles.heading}
    >
      <Row grow>
        <AppText variant="section">{t(`cases.status.${status}`)}</AppText>
        <Pill
          tone={STATUS_TONES[status]}
          label={isCapped ? t('cases.overSearchLimit') : String(count)}
        />
      </Row>
      {count > 0 ? (
        <Icon name={isOpen ? 'chevronUp' : 'chevronDown'} color={colors.secondary} />
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
});
