import type { channels as english } from '../en/channels';
import type { Translation } from '../translation';

export const channels: Translation<typeof english> = {
  alerts: { name: '個案通知', description: '新個案，以及被退回、待審核或已逾期的個案' },
  reminders: { name: '即將到期', description: '個案到期前一天的靜音提示' },
};
