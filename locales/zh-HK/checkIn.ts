import type { checkIn as english } from '../en/checkIn';
import type { Translation } from '../translation';

export const checkIn: Translation<typeof english> = {
  title: '簽到記錄',
  action: '簽到',
  again: '再次簽到',
  none: '尚未簽到。',
  recordLocation: '記錄位置',
  locating: '定位中…無需等候',
  located: '已定位，{{accuracy}}',
  accuracy: '±{{metres}} 米',
  lowAccuracy: '準確度低',
  notRecorded: '未有記錄位置',
  privacy: '只會保存你此刻的位置，供管理員及個案的技術員查看，客戶不會看到。',
  confirm: '確認',
  done: '已簽到',
};
