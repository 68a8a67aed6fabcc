import { itemContentSchema, type ItemContent } from './schemas/item';

const CONTENT_FIELDS = itemContentSchema.keyof().options;

type LooseContent = Partial<ItemContent>;

/** Every content field, with null for those that the item's kind does not use. */
export const contentOf = (item: LooseContent & Pick<ItemContent, 'kind'>): ItemContent =>
  Object.fromEntries(CONTENT_FIELDS.map(field => [field, item[field] ?? null])) as ItemContent;

/** Only the content fields that hold something. */
export const filledContentOf = (item: LooseContent): LooseContent =>
  Object.fromEntries(
    CONTENT_FIELDS.flatMap(field => (item[field] == null ? [] : [[field, item[field]]])),
  );

/** Items count when their content differs, so an exact duplicate adds nothing. */
export const countDistinctItems = (items: readonly ItemContent[]): number =>
  new Set(items.map(item => JSON.stringify(CONTENT_FIELDS.map(field => item[field])))).size;

export const progressOf = (items: readonly ItemContent[], requiredItems: number): number =>
  Math.min(100, Math.round((100 * countDistinctItems(items)) / requiredItems));
