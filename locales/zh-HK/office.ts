import type { office as english } from '../en/office';
import type { Translation } from '../translation';

export const office: Translation<typeof english> = {
  overview: '總覽',
  noCaseOpen: '請選擇個案',
  noCaseOpenBody: '個案會在這裏開啟，可用方向鍵瀏覽相片。',
  workload: '工作量',
  openCount: '{{total}} 宗未完結',
  overdueCount: '{{total}} 宗逾期',
  comingWeek: '未來一星期',
  quietWeek: '未來七天沒有上門安排或到期個案。',
  visitRow: '{{time}} 上門',
  byWeek: '每星期個案',
  series: {
    opened: '新增',
    closed: '完結',
  },
  weekInWords: '{{start}}起一星期：新增 {{opened}} 宗，完結 {{closed}} 宗。',
  selectCases: '選取個案',
  tickCases: '選取要指派的個案',
  selected: '已選取 {{total}} 宗',
  selectShown: '全選顯示中的個案',
  assignTo: '指派給…',
  assignTitle_one: '指派 {{count}} 宗個案',
  assignTitle_other: '指派 {{count}} 宗個案',
  assigned_one: '已指派 {{count}} 宗個案',
  assigned_other: '已指派 {{count}} 宗個案',
  spreadsheets: '匯入及匯出',
  importCases: '匯入個案',
  importDetail: '由 Excel、CSV 或貼上的資料匯入',
  export: {
    xlsx: '匯出至 Excel',
    csv: '匯出為 CSV',
  },
  exportAll: '所有個案',
  exportFiltered: '符合篩選的個案',
};
