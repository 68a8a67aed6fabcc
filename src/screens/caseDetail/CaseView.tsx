import { useDeferredValue, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isOffered } from '../../../domain/access';
import type { SubmitRequirement } from '../../../domain/requirements';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Sheet } from '../../components/Sheet';
import { Column, Page, PageHeader, PageScroll } from '../../components/ui';
import { useUser } from '../../hooks/contexts';
import { useToday } from '../../hooks/useToday';
import { useGoTo } from '../../navigation/routes';
import type { WorkingCase } from '../../sync/replay';
import { useText } from '../../text';
import { space } from '../../theme';
import { ItemsPart } from '../items/components/ItemsPart';
import { CaptureSheet } from '../photos/components/CaptureSheet';
import { PhotosPart } from '../photos/components/PhotosPart';
import { useCapture } from '../photos/useCapture';
import { ReportButton } from '../report/components/ReportButton';
import { AdminFooter } from './components/AdminFooter';
import { CaseHead } from './components/CaseHead';
import type { PartProps } from './components/CasePart';
import { CheckInForm } from './components/CheckInForm';
import { CheckInsPart } from './components/CheckInsPart';
import { LowerParts } from './components/LowerParts';
import { ProgressCard } from './components/ProgressCard';
import { StatusFooter } from './components/StatusFooter';
import { TechnicianFooter } from './components/TechnicianFooter';

interface Props extends WorkingCase {
  onBack?: () => void;
  onReviewed: () => void;
}

export function CaseView({ record, pending, onBack, onReviewed }: Props) {
  const { t } = useText();
  const goTo = useGoTo();
  const user = useUser();
  const today = useToday();
  const capture = useCapture(record);
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  const [isNumberInView, setIsNumberInView] = useState(true);
  const animated = !useReducedMotion();
  const scroll = useRef<ScrollView>(null);
  const heightAbovePhotos = useRef(0);
  const canEdit = isOffered(record, 'saveItem', user);
  const canManage = isOffered(record, 'edit', user);
  const part = { record, pending, today, canEdit };
  // Opening paints the head first, and a save paints its item first. The rest follows.
  const later = useDeferredValue<PartProps | null>(part, null);

  const checkIn = () => setIsCheckingIn(true);

  function fix(requirement: SubmitRequirement) {
    if (requirement === 'check_in') checkIn();
    else if (requirement === 'photo') capture.offer();
    else goTo.screen('Item', { caseId: record.id, kind: requirement });
  }

  function finishCheckIn() {
    setIsCheckingIn(false);
    scroll.current?.scrollTo({ y: heightAbovePhotos.current + space.md, animated });
  }

  return (
    <Page>
      <PageHeader title={isNumberInView ? t('caseDetail.title') : record.caseNo} onBack={onBack}>
        <ReportButton record={record} pending={pending} />
      </PageHeader>
      <PageScroll
        ref={scroll}
        scrollEventThrottle={100}
        onScroll={event => setIsNumberInView(event.nativeEvent.contentOffset.y < space.xxl)}
      >
        <Column
          gap="md"
          onLayout={event => (heightAbovePhotos.current = event.nativeEvent.layout.height)}
        >
          <ConnectionBanner onlyOffline />
          <CaseHead record={later?.record ?? record} today={today} />
          {later ? <ProgressCard record={record} /> : null}
          {later ? <CheckInsPart {...later} onCheckIn={checkIn} /> : null}
        </Column>
        {later ? (
          <>
            <PhotosPart {...later} capture={capture} />
            <ItemsPart {...part} />
            <LowerParts {...later} />
          </>
        ) : null}
      </PageScroll>
      {later && canEdit ? <TechnicianFooter record={record} onFix={fix} /> : null}
      {later && canManage ? <AdminFooter record={record} onReviewed={onReviewed} /> : null}
      {canEdit || canManage ? null : <StatusFooter record={record} pending={pending} />}

      <CaptureSheet capture={capture} />
      {isCheckingIn ? (
        <Sheet title={t('checkIn.action')} onClose={() => setIsCheckingIn(false)}>
          <CheckInForm record={record} onDone={finishCheckIn} />
        </Sheet>
      ) : null}
    </Page>
  );
}
