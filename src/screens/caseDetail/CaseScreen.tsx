import { useNavigationState } from '@react-navigation/native';
import { useNextToReview } from '../../api/cases/hooks';
import { useIsDesk } from '../../components/ui';
import { WithCase } from '../../components/WithCase';
import { useAction } from '../../hooks/useAction';
import { useGoTo, type ScreenProps } from '../../navigation/routes';
import { CaseView } from './CaseView';
import { CasePreview } from './components/CasePreview';

export function CaseScreen({ route, navigation }: ScreenProps<'Case'>) {
  const { caseId, assigneeId } = route.params;
  const goTo = useGoTo();
  const isDesk = useIsDesk();
  const findNext = useNextToReview();
  // A desk piles up opened cases for Back to return to. Only the top one needs to be drawn.
  const isTopCase = useNavigationState(
    state => state.routes.filter(each => each.name === route.name).pop()?.key === route.key,
  );

  const [reviewNext] = useAction(async () => {
    const next = isDesk && (await findNext(assigneeId));
    if (next) goTo.anotherCase({ ...route.params, caseId: next.id });
  });

  const onBack = isDesk ? undefined : navigation.goBack;
  return isDesk && !isTopCase ? null : (
    <WithCase key={caseId} id={caseId} whileLoading={<CasePreview id={caseId} onBack={onBack} />}>
      {working => <CaseView {...working} onBack={onBack} onReviewed={reviewNext} />}
    </WithCase>
  );
}
