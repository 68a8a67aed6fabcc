import type { importer as english } from '../en/importer';
import type { Translation } from '../translation';

export const importer: Translation<typeof english> = {
  lead: '每行一宗個案，只需地址及到期日，標題可用中文或英文。儲存前會先顯示預覽。',
  chooseFile: '選擇 Excel 或 CSV 檔案',
  template: '下載範本',
  paste: '貼上試算表的資料',
  pasteHint: '請包括標題行',
  pastedRows: '貼上的資料',
  preview: '預覽',
  encoding: '檔案編碼',
  sheet: '工作表',
  totals: '{{ready}} 行可匯入 · {{skipped}} 行略過 · {{invalid}} 行有錯誤',
  defaultDueDate: '沒有到期日的資料一律使用',
  columns: '欄位',
  column: '{{letter}} 欄',
  matched: '已配對',
  notUsed: '不使用',
  changeMatching: '修改配對',
  rows: '資料',
  line: '第 {{line}} 行',
  fates: {
    ready: '可匯入',
    skipped: '略過',
    invalid: '有錯誤',
  },
  leaveOut_one: '略過 {{count}} 行有錯誤的資料',
  leaveOut_other: '略過 {{count}} 行有錯誤的資料',
  confirm_one: '匯入 {{count}} 宗個案',
  confirm_other: '匯入 {{count}} 宗個案',
  done_one: '已匯入 {{count}} 宗個案',
  done_other: '已匯入 {{count}} 宗個案',
};
