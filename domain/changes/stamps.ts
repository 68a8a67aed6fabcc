/** A phone whose clock runs ahead must not win every later conflict. */
export const notAfter = (stamp: string, now: string): string => (stamp > now ? now : stamp);

/** The stamp to keep for a winning edit: capped at the present, and never going back. */
export function winningStamp(stamp: string, previous: string | undefined, now: string): string {
  const capped = notAfter(stamp, now);
  return previous !== undefined && previous > capped ? previous : capped;
}

export const isStale = (stamp: string, current: string | undefined): boolean =>
  current !== undefined && stamp < current;
