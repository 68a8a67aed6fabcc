import type { submit as english } from '../en/submit';
import type { Translation } from '../translation';

export const submit: Translation<typeof english> = {
  action: '提交',
  short: {
    check_in: '簽到',
    photo: '相片',
    inspection_date: '日期',
    seepage_location: '位置',
  },
  met: '{{name}}：已完成',
  unmet: '{{name}}：未完成',
  missing: {
    check_in: '簽到記錄',
    photo: '最少一張相片',
    inspection_date: '檢查日期',
    seepage_location: '滲水位置',
  },
  blockedTitle: '未能提交',
  blockedBody: '此個案仍欠缺：',
  done: '已完成是次工作',
  withOffice: '已交公司審核',
  waiting: '等候傳送',
  waitingFor_one: '等候 {{count}} 項上載',
  waitingFor_other: '等候 {{count}} 項上載',
  waitingBody: '已儲存在手機，會自動傳送到公司。',
};
