import { hongKongDate } from '../../../domain/dates';
import type { CaseAlert } from '../../../domain/schemas/alert';

export function alertsByDay(alerts: CaseAlert[]): { key: string; data: CaseAlert[] }[] {
  const days = new Map<string, CaseAlert[]>();
  for (const alert of alerts) {
    const date = hongKongDate(alert.sentAt);
    const day = days.get(date) ?? [];
    days.set(date, day);
    day.push(alert);
  }
  return [...days].map(([key, data]) => ({ key, data }));
}
