/** As few groups as `most` allows, evened out so that the last is not left nearly empty. */
export function inGroupsOf<Value>(most: number, values: readonly Value[]): Value[][] {
  const count = Math.ceil(values.length / most);
  const edge = (index: number) => Math.ceil((index * values.length) / count);
  return Array.from({ length: count }, (_, index) => values.slice(edge(index), edge(index + 1)));
}

export const distinct = <Value>(values: readonly Value[]): Value[] => [...new Set(values)];
