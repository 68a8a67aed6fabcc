import type { Generated } from 'kysely';
import type { CaseAlert } from '../../domain/schemas/alert';
import type { Case } from '../../domain/schemas/case';
import type { CheckIn } from '../../domain/schemas/checkIn';
import type { Company } from '../../domain/schemas/company';
import type { HistoryEntry } from '../../domain/schemas/history';
import type { ReportItem } from '../../domain/schemas/item';
import type { CaseNote } from '../../domain/schemas/note';
import type { Photo } from '../../domain/schemas/photo';
import type { User } from '../../domain/schemas/user';

export type CaseCollection = 'checkIns' | 'items' | 'photos' | 'notes' | 'history';

interface CaseRow extends Omit<Case, CaseCollection | 'assigneeName' | 'assigneeActive'> {
  serial: Generated<number>;
  searchText: string;
  pastAssigneeIds: Generated<string[]>;
}

interface UserRow extends User {
  passwordHash: string;
  pushToken: string | null;
}

interface NotificationRow extends Omit<CaseAlert, 'id' | 'read' | 'caseNo' | 'siteAddress'> {
  id: Generated<string>;
  seq: Generated<number>;
  read: Generated<boolean>;
}

/** Columns carry the API's field names, so rows need no mapping in either direction. */
export interface Tables {
  users: UserRow;
  sessions: {
    id: string;
    userId: string;
    refreshHash: Buffer;
    expiresAt: string;
    endedAt: string | null;
  };
  access_tokens: { hash: Buffer; sessionId: string; expiresAt: string };
  sign_in_failures: { key: Buffer; failures: number; retryAt: string };
  receipts: { userId: string; key: string; operation: string; createdAt: Generated<string> };
  case_counters: { year: number; last: number };
  closed_counts: { assigneeId: string | null; count: number };
  open_counts: Pick<Case, 'status' | 'urgent' | 'dueDate'> & { count: number };
  cases: CaseRow;
  check_ins: CheckIn;
  items: ReportItem;
  photos: Photo;
  notes: CaseNote;
  history: HistoryEntry & { seq: Generated<number> };
  deleted_files: { objectKey: string; deletedAt: string };
  imported_rows: { caseId: string; fingerprint: string; importKey: string | null };
  notifications: NotificationRow;
  company: Company & { logo: Buffer | null };
}
