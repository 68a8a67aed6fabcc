import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  title: '通知',
  kinds: {
    assigned: '新個案',
    due_soon: '即將到期',
    overdue: '個案已逾期',
    returned: '個案被退回',
    submitted: '有個案待審核',
    no_access: '未能入內',
  },
  summary: '{{total}} 則新通知',
  summaryHint: '開啟 Tidemark 查看',
  markAllRead: '全部標為已讀',
  markRead: '標為已讀',
  all: '全部',
  unread: '未讀',
  unreadCount: '{{total}} 則未讀',
  emptyTitle: '暫時沒有通知',
  emptyBody: '新個案、審核結果及到期提示會在這裏顯示。',
  allReadTitle: '全部通知已讀',
  allReadBody: '沒有未讀通知。',
};
