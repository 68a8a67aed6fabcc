import { startTransition, useEffect, useState } from 'react';
import { FindingsPart } from '../../report/components/FindingsPart';
import { SignOffPart } from '../../report/components/SignOffPart';
import type { PartProps } from './CasePart';
import { HistoryPart } from './HistoryPart';
import { NotesPart } from './NotesPart';

/** Drawn last, because they start off screen. */
export function LowerParts(part: PartProps) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => startTransition(() => setIsDue(true)), []);
  return isDue ? (
    <>
      <FindingsPart {...part} />
      <SignOffPart {...part} />
      <NotesPart {...part} />
      <HistoryPart {...part} />
    </>
  ) : null;
}
