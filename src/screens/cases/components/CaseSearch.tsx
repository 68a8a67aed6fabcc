import { startTransition, useEffect, useState } from 'react';
import { MAX_SEARCH_LENGTH } from '../../../../domain/schemas/caseFilter';
import { SearchBox } from '../../../components/ui';
import { useText } from '../../../text';

const queryOf = (text: string) =>
  Array.from(text).slice(0, MAX_SEARCH_LENGTH).join('').trim() || undefined;

interface Props {
  q?: string;
  onChange: (q?: string) => void;
}

/** Holds the typed text itself, so that a key shows at once and the list follows. */
export function CaseSearch({ q, onChange }: Props) {
  const { t } = useText();
  const [text, setText] = useState(q ?? '');
  // Travels with `q`, which therefore differs from it only when something else has set the search.
  const [reported, setReported] = useState(q);
  useEffect(() => {
    if (q === reported) return;
    setText(q ?? '');
    setReported(q);
  }, [q, reported]);

  function type(typed: string) {
    setText(typed);
    startTransition(() => {
      setReported(queryOf(typed));
      onChange(queryOf(typed));
    });
  }
  return <SearchBox label={t('cases.search')} value={text} onChange={type} />;
}
