import { useState } from 'react';
import {
  IMPORT_ENCODINGS,
  type ImportEncoding,
  type ImportOptions,
} from '../../../../domain/schemas/spreadsheet';
import { asFailure } from '../../../api/failure';
import { useImport } from '../../../api/office/hooks';
import { DateField } from '../../../components/DateField';
import { FailureStrip } from '../../../components/FailureNotices';
import {
  AppText,
  Button,
  CardBones,
  ChoiceCards,
  GlassCard,
  Page,
  PageFooter,
  PageHeader,
  PageScroll,
  PickerField,
  Strip,
  SwitchRow,
  useToast,
} from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useGoTo } from '../../../navigation/routes';
import { useText } from '../../../text';
import { ColumnMatching } from './ColumnMatching';
import type { Source } from './ImportSource';
import { PreviewRows } from './PreviewRows';

export function ImportPreview({ file, title, onBack }: Source & { onBack: () => void }) {
  const { t } = useText();
  const goTo = useGoTo();
  const toast = useToast();
  const [encoding, setEncoding] = useState<ImportEncoding>();
  const [options, setOptions] = useState<ImportOptions>({});
  const [leaveOutErrors, setLeaveOutErrors] = useState(false);
  const { preview, confirm } = useImport({ file, encoding, options });
  const { data, error } = preview;
  const failure = error && asFailure(error);
  const lacksDueDates = data?.notices.some(notice => notice.code === 'no_due_date');

  const [importAll, isImporting] = useAction(async () => {
    const { created } = await confirm({ file, encoding, options: { ...options, leaveOutErrors } });
    toast({ text: t('importer.done', { count: created }) });
    goTo.tab('Cases');
  });

  return (
    <Page>
      <PageHeader title={t('importer.preview')} onBack={onBack} />
      <PageScroll>
        <GlassCard title={title}>
          <FailureStrip error={error} />
          {failure?.isTemporary ? (
            <Button variant="tinted" label={t('common.retry')} onPress={preview.refetch} />
          ) : null}
          {encoding || failure?.code === 'not_utf8' ? (
            <ChoiceCards
              label={t('importer.encoding')}
              value={encoding ?? 'utf-8'}
              choices={IMPORT_ENCODINGS.map(value => ({
                value,
                label: t(`sheet.encodings.${value}`),
              }))}
              onChange={setEncoding}
            />
          ) : null}
          {data ? (
            <AppText>
              {t('importer.totals', {
                ready: data.ready,
                skipped: data.skipped,
                invalid: data.invalid,
              })}
            </AppText>
          ) : null}
          {data?.notices.map(notice => (
            <Strip key={notice.code} tone="blue" text={notice.message} />
          ))}
          {data?.sheet && data.sheets.length > 1 ? (
            <PickerField
              label={t('importer.sheet')}
              value={options.sheet ?? data.sheet}
              choices={data.sheets.map(value => ({ value, label: value }))}
              onChange={sheet => setOptions({ sheet })}
            />
          ) : null}
          {lacksDueDates || options.defaultDueDate ? (
            <DateField
              label={t('importer.defaultDueDate')}
              value={options.defaultDueDate ?? ''}
              onChange={date => setOptions({ ...options, defaultDueDate: date || undefined })}
            />
          ) : null}
        </GlassCard>
        {preview.isPending ? <CardBones count={2} /> : null}
        {data && data.columns.length > 0 ? (
          <ColumnMatching
            columns={data.columns}
            headingLine={data.headingLine}
            onHeadingLine={headingLine => setOptions({ ...options, headingLine })}
            onMatch={({ index }, field) =>
              setOptions({ ...options, columns: { ...options.columns, [index]: field } })
            }
          />
        ) : null}
        <PreviewRows rows={data?.rows ?? []} />
      </PageScroll>
      {data && data.ready > 0 ? (
        <PageFooter>
          {data.invalid > 0 ? (
            <SwitchRow
              icon="triangleAlert"
              label={t('importer.leaveOut', { count: data.invalid })}
              value={leaveOutErrors}
              onChange={setLeaveOutErrors}
            />
          ) : null}
          <Button
            label={t('importer.confirm', { count: data.ready })}
            busy={isImporting || preview.isFetching}
            onPress={importAll}
          />
        </PageFooter>
      ) : null}
    </Page>
  );
}
