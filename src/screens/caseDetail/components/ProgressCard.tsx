import { countDistinctItems } from '../../../../domain/items';
import type { Case } from '../../../../domain/schemas/case';
import { AppText, BlueCard, Row, Track } from '../../../components/ui';
import { useText } from '../../../text';

export function ProgressCard({ record }: { record: Case }) {
  const { t } = useText();
  const numbers = { done: countDistinctItems(record.items), required: record.requiredItems };
  return (
    <BlueCard>
      <Row wrap spread>
        <AppText variant="hero" color="white">{`${record.progress}%`}</AppText>
        <AppText color="onBrandSoft">
          {t(
            numbers.done > numbers.required ? 'caseDetail.itemsOver' : 'caseDetail.itemsDone',
            numbers,
          )}
        </AppText>
      </Row>
      <Track onDark percent={record.progress} label={t('cases.progress')} />
    </BlueCard>
  );
}
