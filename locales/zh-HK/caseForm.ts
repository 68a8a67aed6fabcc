import type { caseForm as english } from '../en/caseForm';
import type { Translation } from '../translation';

export const caseForm: Translation<typeof english> = {
  newTitle: '新增個案',
  editTitle: '編輯 {{caseNo}}',
  site: '地點',
  addressExample: '地區、街道、大廈、樓層及單位',
  descriptionExample: '客戶報告的情況',
  schedule: '安排',
  normal: '一般',
  inThreeDays: '3 天後',
  inAWeek: '一星期後',
  noAssignee: '暫不指派',
  assigneeChoice: '{{name}}（{{total}} 宗未完結）',
  requiredItemsHint: '達到 100% 進度所需的報告項目數量',
  more: '更多資料',
  moreDetail: '參考編號、下次上門、樓上單位、入內須知',
  referenceHint: '公司或客戶的工程編號',
  visitDate: '下次上門日期',
  visitTime: '下次上門時間',
  secondContactHint: '通常是樓上單位',
  accessHint: '只供員工查看，不會列入報告',
  createAndAssign: '建立並指派',
  saveDraft: '儲存為草稿',
  created: '已建立 {{caseNo}}',
};
