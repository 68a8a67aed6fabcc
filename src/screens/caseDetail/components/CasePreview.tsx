import { useListedCase } from '../../../api/cases/hooks';
import { CardBones, Page, PageHeader, PageScroll } from '../../../components/ui';
import { useToday } from '../../../hooks/useToday';
import { useText } from '../../../text';
import { CaseHead } from './CaseHead';

/** What a list already knows of a case, shown while the rest is on its way. */
export function CasePreview({ id, onBack }: { id: string; onBack?: () => void }) {
  const { t } = useText();
  const today = useToday();
  const listed = useListedCase(id);
  return (
    <Page>
      <PageHeader title={t('caseDetail.title')} onBack={onBack} />
      <PageScroll>
        {listed ? <CaseHead record={listed} today={today} /> : null}
        <CardBones count={listed ? 1 : 3} />
      </PageScroll>
    </Page>
  );
}
