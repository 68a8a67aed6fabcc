import type { fields as english } from '../en/fields';
import type { Translation } from '../translation';

export const fields: Translation<typeof english> = {
  siteAddress: '地址',
  description: '情況描述',
  contactName: '聯絡人姓名',
  contactPhone: '聯絡電話',
  secondContactName: '第二聯絡人姓名',
  secondContactPhone: '第二聯絡人電話',
  accessNote: '入內須知',
  reference: '參考編號',
  urgent: '緊急程度',
  dueDate: '到期日',
  nextVisitAt: '下次上門',
  requiredItems: '所需項目數量',
  findings: '檢查結果',
  recommendations: '建議',
  caption: '相片說明',
};
