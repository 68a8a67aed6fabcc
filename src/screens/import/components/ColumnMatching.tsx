import { useState } from 'react';
import {
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
} from '../../../../domain/schemas/spreadsheet';
import { Button, Fact, GlassCard, PickerField } from '../../../components/ui';
import { useText } from '../../../text';

const HEADING_LINES_OFFERED = 10;

interface Props {
  columns: ImportColumn[];
  /** 0 when the list has no headings. */
  headingLine: number;
  onHeadingLine: (line: number) => void;
  onMatch: (column: ImportColumn, field: ImportField | null) => void;
}

export function ColumnMatching({ columns, headingLine, onHeadingLine, onMatch }: Props) {
  const { t } = useText();
  const [isEditing, setIsEditing] = useState(!columns.some(each => each.field === 'siteAddress'));
  const nameOf = ({ heading, letter }: ImportColumn) => heading || t('importer.column', { letter });
  const choices = [
    { value: '' as const, label: t('importer.notUsed') },
    ...IMPORT_FIELDS.map(value => ({ value, label: t(`sheet.headings.${value}`) })),
  ];
  const matched = columns.flatMap(column =>
    column.field
      ? [...new Set([nameOf(column), t(`sheet.headings.${column.field}`)])].join(' → ')
      : [],
  );
  const unused = columns.filter(column => !column.field).map(nameOf);

  return (
    <GlassCard title={t('importer.columns')}>
      {isEditing ? (
        <PickerField
          label={t('importer.headings')}
          value={String(headingLine)}
          choices={Array.from(
            { length: Math.max(headingLine, HEADING_LINES_OFFERED) + 1 },
            (_, line) => ({
              value: String(line),
              label: line === 0 ? t('importer.noHeadings') : t('importer.line', { line }),
            }),
          )}
          onChange={line => onHeadingLine(Number(line))}
        />
      ) : null}
      {isEditing ? (
        columns.map(column => (
          <PickerField
            key={column.index}
            label={nameOf(column)}
            hint={column.sample}
            value={column.field ?? ''}
            choices={choices}
            onChange={field => onMatch(column, field || null)}
          />
        ))
      ) : (
        <>
          <Fact label={t('importer.matched')} value={matched.join(' · ')} />
          {unused.length > 0 ? (
            <Fact color="queued" label={t('importer.notUsed')} value={unused.join(' · ')} />
          ) : null}
          <Button
            variant="tinted"
            icon="pencil"
            label={t('importer.changeMatching')}
            onPress={() => setIsEditing(true)}
          />
        </>
      )}
    </GlassCard>
  );
}
