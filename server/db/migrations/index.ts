import { accounts } from './001_accounts';
import { cases } from './002_cases';
import { notifications } from './003_notifications';
import { company } from './004_company';
import { imports } from './005_imports';
import { openCounts } from './006_open_counts';

/** A released migration never changes. Add a new one. */
export const MIGRATIONS: Record<string, string> = {
  '001_accounts': accounts,
  '002_cases': cases,
  '003_notifications': notifications,
  '004_company': company,
  '005_imports': imports,
  '006_open_counts': openCounts,
};
