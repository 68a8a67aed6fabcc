import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import type { Case } from '../../../domain/schemas/case';
import type { SiteChange } from '../../../domain/schemas/change';
import { ITEM_KINDS, type ItemInput } from '../../../domain/schemas/item';
import type { Photo } from '../../../domain/schemas/photo';
import { AS_TYPED, FormChoice, FormDate, FormInput } from '../../components/form/fields';
import { FormPage } from '../../components/form/FormPage';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Button, GlassCard, IconButton, useConfirm, useToast } from '../../components/ui';
import { WithCase } from '../../components/WithCase';
import { useWorkspace } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps, StackRoutes } from '../../navigation/routes';
import { useText } from '../../text';
import { LocationChips } from './components/LocationChips';
import { PhotoTicks } from './components/PhotoTicks';
import { ReadingFields } from './components/ReadingFields';
import { itemFormSchema, itemFormValuesOf } from './itemFormValues';
import { KIND_ICONS, summariseItem } from './itemText';

function ItemEditor({
  record,
  itemId,
  kind: firstKind = 'reading',
}: StackRoutes['Item'] & { record: Case }) {
  const { t } = useText();
  const { work } = useWorkspace();
  const today = useToday();
  const toast = useToast();
  const confirm = useConfirm();
  const [existing] = useState(record.items.find(item => item.id === itemId));
  const [id] = useState(() => existing?.id ?? newId());
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: itemFormValuesOf(existing ?? { id, kind: firstKind, inspectionDate: today }),
  });
  const { control } = form;
  const { submit, failure, isSaving } = useSubmit(form);
  const kind = form.watch('kind');

  const isTicked = (photo: Photo) => ticks[photo.id] ?? photo.itemId === id;
  const relinked = record.photos.filter(photo => isTicked(photo) !== (photo.itemId === id));
  const hasTyped = Object.keys(form.formState.dirtyFields).some(name => name !== 'kind');
  const leave = useLeaveGuard(hasTyped || relinked.length > 0);

  async function save(item: ItemInput) {
    await work.save(record, updatedAt => [
      { op: 'saveItem', payload: { ...item, updatedAt } },
      ...relinked.map((photo): SiteChange => {
        const payload = { id: photo.id, itemId: isTicked(photo) ? id : null, updatedAt };
        return { op: 'editPhoto', payload };
      }),
    ]);
    toast({ text: t('items.saved', { item: summariseItem(t, item) }) });
    leave();
  }

  const [remove] = useAction(async (name: string) => {
    const isConfirmed = await confirm({
      title: t('items.deleteTitle', { item: name }),
      body: t('items.deleteBody'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await work.save(record, updatedAt => [{ op: 'deleteItem', payload: { id, updatedAt } }]);
    leave();
  });

  return (
    <FormPage
      title={t(existing ? 'items.editTitle' : 'items.add')}
      failure={failure}
      headerAction={
        existing && (
          <IconButton
            icon="trash"
            label={t('items.delete')}
            onPress={() => remove(summariseItem(t, existing))}
          />
        )
      }
      buttons={<Button grow label={t('common.save')} busy={isSaving} onPress={submit(save)} />}
    >
      <GlassCard>
        <FormChoice
          control={control}
          name="kind"
          label={t('items.kind')}
          choices={ITEM_KINDS.map(value => ({
            value,
            icon: KIND_ICONS[value],
            label: t(`items.kinds.${value}`),
          }))}
        />
        {kind === 'inspection_date' ? (
          <FormDate
            control={control}
            name="inspectionDate"
            label={t('items.date')}
            maxDate={today}
            required
          />
        ) : null}
        {kind === 'reading' ? <ReadingFields form={form} /> : null}
        {kind === 'seepage_location' ? (
          <>
            <FormInput
              control={control}
              name="seepageLocation"
              label={t('items.location')}
              placeholder={t('items.locationExample')}
              required
            />
            <LocationChips
              onChoose={location => form.setValue('seepageLocation', location, AS_TYPED)}
            />
          </>
        ) : null}
        <FormInput
          control={control}
          name="note"
          label={t('items.note')}
          hint={t('items.noteHint')}
          multiline
        />
      </GlassCard>
      <PhotoTicks
        photos={record.photos}
        isTicked={isTicked}
        onToggle={photo => setTicks({ ...ticks, [photo.id]: !isTicked(photo) })}
      />
    </FormPage>
  );
}

export const ItemEditorScreen = ({ route }: ScreenProps<'Item'>) => (
  <WithCase id={route.params.caseId} outlivesCase>
    {({ record }) => <ItemEditor {...route.params} record={record} />}
  </WithCase>
);
