import { useState, type ReactNode } from 'react';
import { useText } from '../../text';
import { Button } from './Button';

const ROWS_PER_STEP = 50;

interface Props<Row> {
  rows: readonly Row[];
  /** How many show before the user asks for more. */
  first: number;
  children: (row: Row, index: number) => ReactNode;
}

/** A list inside a page, which draws only as many rows as the user has asked to see. */
export function FoldedList<Row>({ rows, first, children }: Props<Row>) {
  const { t } = useText();
  const [limit, setLimit] = useState(first);
  return (
    <>
      {rows.slice(0, limit).map(children)}
      {rows.length > limit ? (
        <Button
          variant="link"
          icon="chevronDown"
          label={`${t('common.showMore')} (${rows.length - limit})`}
          onPress={() => setLimit(limit + ROWS_PER_STEP)}
        />
      ) : null}
    </>
  );
}
