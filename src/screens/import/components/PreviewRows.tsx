import type { TFunction } from 'i18next';
import { useState } from 'react';
import type { ImportRow } from '../../../../domain/schemas/spreadsheet';
import { formatDate, formatMoment } from '../../../../locales/dateText';
import {
  AppText,
  Chip,
  ChipRow,
  Column,
  FoldedList,
  GlassCard,
  Hairline,
  Pill,
  Row,
} from '../../../components/ui';
import { useText } from '../../../text';

const TONES = { invalid: 'red', skipped: 'grey', ready: 'green' } as const;
type Fate = keyof typeof TONES;

function fateOf({ errors, skip }: ImportRow): Fate {
  if (errors.length > 0) return 'invalid';
  return skip ? 'skipped' : 'ready';
}

function asRead(t: TFunction, { case: fields, cells = {} }: ImportRow) {
  if (!fields) return { ...cells };
  const { dueDate, nextVisitAt, urgent, assigneeId, requiredItems, ...text } = fields;
  return {
    due: `${t('cases.due')} ${formatDate(t, dueDate)}`,
    urgent: urgent && t('cases.urgent'),
    visit: nextVisitAt && t('cases.visitAt', { when: formatMoment(t, nextVisitAt) }),
    ...text,
  };
}

function PreviewRow({ row }: { row: ImportRow }) {
  const { t } = useText();
  const { siteAddress, ...others } = asRead(t, row);
  const fate = fateOf(row);
  return (
    <Column gap="xs">
      <Hairline />
      <Row wrap spread>
        <AppText variant="label">{t('importer.line', { line: row.line })}</AppText>
        <Pill tone={TONES[fate]} label={t(`importer.fates.${fate}`)} />
      </Row>
      {siteAddress ? <AppText>{siteAddress}</AppText> : null}
      <AppText variant="meta" color="secondary" numberOfLines={4}>
        {Object.values(others).filter(Boolean).join(' · ')}
      </AppText>
      {[...row.errors, ...(row.skip ? [row.skip] : [])].map(({ message }) => (
        <AppText key={message} variant="meta" color={row.skip ? 'queued' : 'danger'}>
          {message}
        </AppText>
      ))}
    </Column>
  );
}

export function PreviewRows({ rows }: { rows: ImportRow[] }) {
  const { t } = useText();
  const [chosen, setChosen] = useState<Fate>();
  const groups = (Object.keys(TONES) as Fate[])
    .map(fate => ({ fate, rows: rows.filter(row => fateOf(row) === fate) }))
    .filter(group => group.rows.length > 0);
  // Rows that need a look come first.
  const shown = groups.find(group => group.fate === chosen) ?? groups[0];
  return shown ? (
    <GlassCard title={t('importer.rows')}>
      <ChipRow>
        {groups.map(group => (
          <Chip
            key={group.fate}
            label={`${t(`importer.fates.${group.fate}`)} ${group.rows.length}`}
            selected={group === shown}
            onPress={() => setChosen(group.fate)}
          />
        ))}
      </ChipRow>
      <FoldedList key={shown.fate} rows={shown.rows} first={20}>
        {row => <PreviewRow key={row.line} row={row} />}
      </FoldedList>
    </GlassCard>
  ) : null;
}
