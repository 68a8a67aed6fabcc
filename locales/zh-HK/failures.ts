import type { failures as english } from '../en/failures';
import type { Translation } from '../translation';

export const failures: Translation<typeof english> = {
  unreachable: '未能連接伺服器，請檢查網絡後再試',
  not_saved: '未能儲存到此裝置，請騰出儲存空間後再試',
  file_missing: '此手機已沒有該相片的檔案',
  use_phone: '此網站只供管理員使用，技術員請使用 Tidemark 手機應用程式',
  unknown: '發生錯誤，請再試',
  account_disabled: '帳戶已停用，請聯絡管理員',
};
