import type { notes as english } from '../en/notes';
import type { Translation } from '../translation';

export const notes: Translation<typeof english> = {
  title: '備註',
  add: '新增備註',
  field: '備註',
  hint: '只供員工查看，不會列入報告',
  none: '沒有備註。',
  noAccess: '未能入內',
  noAccessLine: '未能進入單位',
  noAccessSaved: '已記錄，會通知公司',
};
