import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';
import { CasePart, type PartProps } from '../../caseDetail/components/CasePart';
import { VisitGroups } from '../../caseDetail/components/VisitGroups';
import { entryAbout } from '../../caseDetail/pending';
import { trendsById } from '../trends';
import { ItemRow } from './ItemRow';
import { QuickAdd } from './QuickAdd';

export function ItemsPart({ record, pending, today, canEdit }: PartProps) {
  const { t } = useText();
  const goTo = useGoTo();
  const { id: caseId, items, photos } = record;
  const trends = trendsById(items);
  const edit = (itemId?: string) => goTo.screen('Item', { caseId, itemId });

  return (
    <CasePart
      title={t('items.title')}
      action={canEdit && { label: t('items.add'), icon: 'plus', onPress: edit }}
      emptyText={items.length === 0 && !canEdit && t('items.none')}
    >
      {canEdit ? <QuickAdd record={record} today={today} /> : null}
      <VisitGroups record={record} today={today} collection="items">
        {visit =>
          visit.items.map(item => (
            <ItemRow
              key={item.id}
              item={item}
              trend={trends.get(item.id)}
              photoCount={photos.filter(photo => photo.itemId === item.id).length}
              entry={entryAbout(pending, item.id)}
              onEdit={canEdit ? edit : undefined}
            />
          ))
        }
      </VisitGroups>
    </CasePart>
  );
}
