import type { ReactNode } from 'react';
import type { Case } from '../../../../domain/schemas/case';
import { visitsOf, type Visit } from '../../../../domain/visits';
import { formatDay } from '../../../../locales/dateText';
import { AppText, Column } from '../../../components/ui';
import { useText } from '../../../text';

interface Props {
  record: Case;
  today: string;
  collection: 'items' | 'photos';
  children: (visit: Visit) => ReactNode;
}

/** Newest visit first. A case with a single visit needs no heading. */
export function VisitGroups({ record, today, collection, children }: Props) {
  const { t } = useText();
  const visits = visitsOf(record);
  return visits
    .filter(visit => visit[collection].length > 0)
    .reverse()
    .map(visit => (
      <Column key={visit.date} gap="sm">
        {visits.length > 1 ? (
          <AppText variant="label" color="secondary">
            {t('caseDetail.visit', { number: visit.number, day: formatDay(t, visit.date, today) })}
          </AppText>
        ) : null}
        {children(visit)}
      </Column>
    ));
}
