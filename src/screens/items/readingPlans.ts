import { UNIT_OF_TYPE } from '../../../domain/readings';
import type { ItemContent, ReadingType } from '../../../domain/schemas/item';

export type PointToMeasure = Pick<
  ItemContent,
  'readingLabel' | 'readingUnit' | 'readingUnitName' | 'readingType'
>;

/** Takes a number that no visit has used, so that a new point never joins another's trend. */
export function nextNewPoint(
  items: readonly ItemContent[],
  readingType: ReadingType,
  labelOf: (number: number) => string,
): PointToMeasure {
  const taken = new Set(items.map(item => item.readingLabel));
  let number = 1;
  while (taken.has(labelOf(number))) number += 1;
  return {
    readingLabel: labelOf(number),
    readingUnit: UNIT_OF_TYPE[readingType],
    readingUnitName: null,
    readingType,
  };
}
