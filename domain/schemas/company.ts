import { z } from 'zod';
import { problem } from '../problems';
import { phone, text } from './fields';

export const MAX_LOGO_BYTES = 5 * 1024 * 1024;

/** The letterhead of every report. A firm may trade under one name only, in either language. */
export const companyFieldsSchema = z
  .object({ nameEn: text(120), nameZh: text(60), address: text(300), phone })
  .refine(({ nameEn, nameZh }) => nameEn !== '' || nameZh !== '', {
    path: ['nameEn'],
    error: problem('required'),
  });
export type CompanyFields = z.infer<typeof companyFieldsSchema>;

/** Every field is empty until an administrator fills it in. */
export const companySchema = z.object({
  nameEn: z.string(),
  nameZh: z.string(),
  address: z.string(),
  phone: z.string(),
  /** Changes whenever the logo does, so that a saved copy can be told from the current one. */
  logoKey: z.string().nullable(),
});
export type Company = z.infer<typeof companySchema>;

export const companyReplySchema = z.object({ company: companySchema });
