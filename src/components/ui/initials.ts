/** "KW" for Ka Ming Wong. A name with no letter case, such as 陳大文, gives its first character. */
export function initialsOf(name: string): string {
  const letters = (name.match(/\p{L}+/gu) ?? [name]).map(word => Array.from(word)[0] ?? '');
  const hasCase = (letter = '') => letter.toUpperCase() !== letter.toLowerCase();
  const [first = '', ...others] = letters;
  return hasCase(first) ? (first + (others.filter(hasCase).pop() ?? '')).toUpperCase() : first;
}
