import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  welcome: '歡迎回來',
  signInLead: '請使用公司提供的帳戶登入。',
  help: '需要帳戶或重設密碼？請聯絡管理員。',
  server: '伺服器',
  serverHint: '請向管理員索取網址',
  email: '電郵',
  password: '密碼',
  show: '顯示輸入內容',
  hide: '隱藏輸入內容',
  signIn: '登入',
  signOut: '登出',
  setPassword: '設定密碼',
  setPasswordLead: '請以只有你知道的密碼取代臨時密碼。',
  changePassword: '更改密碼',
  currentPassword: '現時的密碼',
  newPassword: '新密碼',
  repeatPassword: '確認密碼',
  longEnough: '最少 {{limit}} 個字元',
  bothMatch: '兩次輸入相同',
  savePassword: '儲存密碼',
  passwordChanged: '已更改密碼',
};
