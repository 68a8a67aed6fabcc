import type { history as english } from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof english> = {
  title: '歷程',
  operator: '伺服器管理人員',
  late: '提交後補交',
  oldValue: '{{label}}（原為「{{value}}」）',
  lostValue: '{{label}}：「{{value}}」',
  actions: {
    created: '建立個案',
    edited: '修改資料',
    assigned: '指派給 {{name}}',
    reassigned: '轉派給 {{name}}',
    checked_in: '到場簽到',
    item_added: '新增項目',
    item_edited: '修改項目',
    item_deleted: '刪除項目',
    photo_added: '新增相片',
    photo_edited: '修改相片',
    photo_deleted: '刪除相片',
    note_added: '新增備註',
    no_access: '報告未能入內',
    findings_edited: '撰寫檢查結果',
    signed_off: '住戶簽署',
    superseded: '收到較舊的修改，未有採用',
    submitted: '提交審核',
    returned: '退回技術員',
    reopened: '重新處理',
    closed: '完結個案',
    cancelled: '取消個案',
    erased: '已刪除個人資料',
  },
};
