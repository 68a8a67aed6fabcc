import type { dates as english } from '../en/dates';
import type { Translation } from '../translation';

export const dates: Translation<typeof english> = {
  months: '1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月',
  weekdays: '一 二 三 四 五 六 日',
  full: '{{year}}年{{month}}{{day}}日',
  short: '{{month}}{{day}}日',
  weekday: '{{month}}{{day}}日（{{weekday}}）',
  withTime: '{{date}} {{time}}',
  today: '今天',
  tomorrow: '明天',
  yesterday: '昨天',
};
