import { z } from 'zod';
import { optionalParameter, text } from './fields';

export const MAX_PAGE_SIZE = 200;

export const pageSchema = z.object({
  limit: optionalParameter(z.coerce.number().int().min(1).max(MAX_PAGE_SIZE)).transform(
    limit => limit ?? 50,
  ),
  cursor: optionalParameter(text(200)),
});
