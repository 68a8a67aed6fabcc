import type { problems as english } from '../en/problems';
import type { Translation } from '../translation';

export const problems: Translation<typeof english> = {
  required: '此欄必須填寫',
  invalid: '此內容無效',
  tooLong: '最多 {{limit}} 個字元',
  tooShort: '最少 {{limit}} 個字元',
  tooMany: '最多只可有 {{limit}} 個',
  tooSmall: '不可小於 {{limit}}',
  tooBig: '不可大於 {{limit}}',
  badCharacters: '內容含有隱藏或損壞的字元，請重新輸入',
  notNumber: '請輸入數字，例如 28 或 -3.5',
  notWholeNumber: '請輸入整數',
  notDate: '請輸入有效日期',
  notEmail: '請輸入電郵地址，例如 name@company.hk',
  notPhone: '請輸入電話號碼，例如 9123 4567',
  notServer: '請輸入 https 網址，例如 cases.company.hk',
  mismatch: '兩次輸入的密碼不同',
  futureDate: '檢查日期不可遲於今天',
  emailTaken: '已有其他帳戶使用此電郵',
  wrongPassword: '現時的密碼不正確',
  samePassword: '新密碼不可與臨時密碼相同',
  notTechnician: '請選擇在職的技術員',
  unknownItem: '此個案沒有該項目',
};
