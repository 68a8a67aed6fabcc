import type { privacy as english } from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof english> = {
  title: '私隱',
  lead: 'Tidemark 會把以下四類資料與你的帳戶連結。',
  location: {
    title: '位置',
    body: '開啟「記錄位置」時，你簽到一刻的位置。其他時間不會記錄，亦不會列入客戶報告。',
  },
  contact: {
    title: '聯絡資料',
    body: '管理員輸入的姓名、電郵及電話號碼。',
  },
  content: {
    title: '用戶內容',
    body: '你加入個案的相片、讀數、備註及簽名。',
  },
  identifiers: {
    title: '識別碼',
    body: '你的帳戶編號，以及登入期間使用的通知識別碼。',
  },
  closing:
    '所有資料只會傳送到公司自己的伺服器，不會用於廣告或追蹤。如要查閱或更正資料，請聯絡管理員。',
};
