import { StyleSheet } from 'react-native';
import { SEARCH_COUNT_LIMIT } from '../../../../domain/schemas/caseFilter';
import { AppText, Icon, Pill, Row, Tappable } from '../../../components/ui';
import { useText } from '../../../text';
import { colors, TOUCH } from '../../../theme';
import type { CaseSection } from '../useCaseSections';
import { STATUS_TONES } from './CaseBadges';

interface Props {
  section: CaseSection;
  isSearch: boolean;
  onToggle: () => void;
}

export function StatusHeading({ section: { key, count, isOpen }, isSearch, onToggle }: Props) {
  const { t } = useText();
  const isCapped = isSearch && count > SEARCH_COUNT_LIMIT;
  return (
    <Tappable
      disabled={count === 0}
      aria-expanded={isOpen}
      onPress={onToggle}
      style={styles.heading}
    >
      <Row grow>
        <AppText variant="section">{t(`cases.status.${key}`)}</AppText>
        <Pill
          tone={STATUS_TONES[key]}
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
