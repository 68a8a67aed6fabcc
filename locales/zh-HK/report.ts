import type { report as english } from '../en/report';
import type { Translation } from '../translation';

export const report: Translation<typeof english> = {
  action: '報告',
  title: '檢查報告',
  getPdf: '取得 PDF',
  getPhotos: '取得相片（ZIP）',
  draftNote: '個案完結前，報告會標示為草稿。',
  uploadsWaiting_one: '仍有 {{count}} 項等候上載，不會包括在這份報告內',
  uploadsWaiting_other: '仍有 {{count}} 項等候上載，不會包括在這份報告內',
  writeFindings: '撰寫結果',
  updateFindings: '更新結果',
  findingsTitle: '撰寫 {{caseNo}}',
  noFindings: '沒有檢查結果或建議。',
  hints: {
    findings: '觀察所得及可能的滲水源頭，客戶會看到此內容',
    recommendations: '建議的跟進工作',
  },
};
