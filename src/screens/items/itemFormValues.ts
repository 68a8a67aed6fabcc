import { z } from 'zod';
import { UNIT_OF_TYPE } from '../../../domain/readings';
import {
  itemInputSchema,
  type ItemContent,
  type ItemKind,
  type ReadingUnit,
} from '../../../domain/schemas/item';
import { parseDecimal } from '../../../domain/typedInput';

export interface ItemFormValues extends Pick<ItemContent, 'readingType' | 'readingQualifier'> {
  id: string;
  kind: ItemKind;
  inspectionDate: string;
  readingLabel: string;
  readingValue: string;
  readingUnit: ReadingUnit;
  readingUnitName: string;
  seepageLocation: string;
  note: string;
}

// Stands in until the save, which is when an item gets its stamp.
const UNSTAMPED = new Date(0).toISOString();

/** The server's own rules for an item, applied to what a form holds. */
export const itemFormSchema = z
  .custom<ItemFormValues>()
  .transform(({ readingValue, readingType, ...values }): unknown => ({
    ...values,
    readingValue: parseDecimal(readingValue) ?? readingValue.trim(),
    readingType:
      readingType && UNIT_OF_TYPE[readingType] === values.readingUnit ? readingType : null,
    updatedAt: UNSTAMPED,
  }))
  .pipe(itemInputSchema);

export const itemFormValuesOf = (
  item: Partial<ItemContent> & Pick<ItemFormValues, 'id' | 'kind'>,
): ItemFormValues => ({
  id: item.id,
  kind: item.kind,
  inspectionDate: item.inspectionDate ?? '',
  readingLabel: item.readingLabel ?? '',
  readingValue: String(item.readingValue ?? ''),
  readingUnit: item.readingUnit ?? (item.readingLabel ? 'other' : '%'),
  readingUnitName: item.readingUnitName ?? '',
  readingType: item.readingType ?? null,
  readingQualifier: item.readingQualifier ?? null,
  seepageLocation: item.seepageLocation ?? '',
  note: item.note ?? '',
});
