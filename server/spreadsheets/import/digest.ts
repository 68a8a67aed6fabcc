import { hash } from 'node:crypto';
import { plainForm } from './words';

/**
 * The same for records that differ only in letter case, width or spacing. That is stricter than a
 * search, to which Flat 1, 12/F is Flat 11, 2/F. Empty fields are left out, so that a field added
 * to cases later changes no stored digest.
 */
export function digestOf(record: Record<string, unknown>, fields = Object.keys(record)): string {
  const said = fields.filter(field => record[field]).map(field => `${field}=${record[field]}`);
  return hash('sha256', plainForm(said.sort().join('\0')).toLowerCase(), 'base64');
}
