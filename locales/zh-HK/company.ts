import type { company as english } from '../en/company';
import type { Translation } from '../translation';

export const company: Translation<typeof english> = {
  title: '公司資料',
  lead: '這些資料會用作每份報告的信頭。',
  nameEn: '英文名稱',
  nameZh: '中文名稱',
  address: '地址',
  logo: '標誌',
  logoHint: 'PNG 或 JPEG，最大 5 MB。',
  chooseLogo: '選擇標誌',
  replaceLogo: '更換',
  removeLogo: '移除',
};
