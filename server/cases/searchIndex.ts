/** As in the database's `pieces` function. */
const PIECE_LENGTH = 3;

// A few pieces narrow the search enough, and a word's last ones are rarer: case numbers start alike.
const PIECES_PER_WORD = 4;

function termsFor(word: string) {
  // Most cases hold any one Latin letter or digit.
  if (/^\w$/.test(word)) return [];
  const characters = Array.from(word);
  if (characters.length < PIECE_LENGTH) return [`'${word}':*`];
  return characters
    .slice(PIECE_LENGTH - 1)
    .map((_, start) => `'${characters.slice(start, start + PIECE_LENGTH).join('')}'`)
    .slice(-PIECES_PER_WORD);
}

/**
 * A `tsquery` that the assignee's cases with these folded words match, and few others do. It is
 * empty when the index cannot help. Folding leaves no quote or backslash to escape.
 */
export const piecesQueryFor = (words: string[], assigneeId?: string): string =>
  [...words.flatMap(termsFor), ...(assigneeId ? [`'@${assigneeId}'`] : [])].join(' & ');
