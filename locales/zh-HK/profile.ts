import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  title: '我的',
  language: '語言',
  offline: '未能連接伺服器',
  unsentTitle_one: '仍有 {{count}} 項未傳送，確定登出？',
  unsentTitle_other: '仍有 {{count}} 項未傳送，確定登出？',
  unsentBody: '未傳送的工作會保留在手機，你再次在此登入後才會傳送到公司。',
  stay: '保持登入',
};
