import { by } from '../../../domain/order';
import { IMPORT_FIELDS, type ImportField } from '../../../domain/schemas/spreadsheet';
import { foldForSearch } from '../../../domain/search';
import { LANGUAGES, TEXT } from '../../../locales';
import { foldedWords, spellingsOf } from './words';

/** The surest come first. Our own heading in each language goes before them, unless it is listed. */
const OTHER_HEADINGS: Record<ImportField, string> = {
  siteAddress: `job address, property address, full address, address, addr, 工程地址, 工作地址,
    物業地址, 單位地址, 維修地址, 工地地址, 地盤地址, 現場地址, 地址, 中文地址, 英文地址, chinese address,
    english address, premises, site, property, location, 工作地點, 地點`,
  dueDate: `date due, due, due by, due on, deadline, target date, target completion date,
    complete by, 到期日期, 限期, 期限, 完成限期, 完成期限, 完工期限, 截止日期, 截止日, 目標日期,
    預計完成日期, 到期`,
  reference: `reference no, reference number, ref, ref no, our ref, job ref, client ref,
    client reference, your ref, job no, job number, job id, work order, work order no, works order,
    order no, 參考號碼, 參考, 檔案編號, 檔號, 工作編號, 工程編號, 工單編號, 工單號碼, 工單號, 單號,
    参考编号, 編號`,
  contactName: `contact person, contact, contact 1, customer name, client name, customer, client,
    occupant, tenant, owner, name, 聯絡人, 聯繫人, 联系人, 客戶姓名, 客戶名稱, 客戶, 住戶, 業主,
    租客, 姓名`,
  contactPhone: `contact tel, contact no, contact number, phone, phone no, phone number, phone 1,
    telephone, telephone no, tel, tel no, tel 1, mobile, mobile no, 聯絡人電話, 電話, 電話號碼, 電話1,
    聯繫電話, 联系电话, 电话, 手提電話, 手提, 手機`,
  secondContactName: `second contact’s name, second contact, contact 2, contact name 2,
    other contact, 第二聯絡人, 聯絡人2, 其他聯絡人`,
  secondContactPhone: `second contact’s phone, second phone, contact phone 2, phone 2, tel 2,
    other phone, 第二聯絡電話, 第二電話, 聯絡電話2, 電話2, 其他電話`,
  accessNote: 'access notes, access, access instructions, 出入安排, 入屋安排, 進入方法',
  description: `job description, details, problem, issue, defect, complaint, 描述, 問題描述, 工作內容,
    個案描述, 個案詳情, 詳情, 內容, 說明, 問題, remarks, remark, notes, note, 備註`,
  urgent: 'is urgent, urgency, priority, 是否緊急, 緊急程度, 急件, 優先次序, 優先, 紧急',
  assignee: `assigned to, assign to, assignee name, technician, technician name, inspector,
    engineer, staff, 負責技術員, 技術人員, 負責師傅, 師傅, 負責人, 負責同事, 跟進人,
    指派給, 指派, 技术员, 负责人`,
  assigneeEmail: 'technician email, 負責人電郵, 師傅電郵',
  nextVisitAt: 'next visit at, appointment, 下次到訪, 下次到訪時間, 預約時間',
  requiredItems: 'required item count, items required, 所需項目, 所需項目數, 所需項目數目, 項目數',
  status: 'case status, job status, 個案狀態, 工作狀態, 狀況, 状态',
  caseNo: 'case no, case id, case, 個案號碼, 案件編號, 个案编号',
  caseId: '',
};

const KNOWN_HEADINGS = new Map(
  IMPORT_FIELDS.flatMap(field =>
    [
      ...LANGUAGES.map(language => foldForSearch(TEXT[language].sheet.headings[field])),
      ...foldedWords(OTHER_HEADINGS[field]),
    ].map((heading, rank) => [heading, { field, rank }] as const),
  ),
);

/** The field of each column. Where two headings mean one field, the surer takes it. */
export function matchHeadings(headings: readonly string[]): (ImportField | null)[] {
  const matches = headings.flatMap((heading, column) => {
    const known = spellingsOf(heading).map(spelling => KNOWN_HEADINGS.get(spelling));
    const match = known.find(Boolean);
    return match ? [{ ...match, column, distance: known.indexOf(match) }] : [];
  });
  matches.sort(
    by(
      match => match.rank,
      match => match.distance,
    ),
  );
  const fields: (ImportField | null)[] = headings.map(() => null);
  for (const { field, column } of matches) if (!fields.includes(field)) fields[column] = field;
  return fields;
}

const ROW_NUMBER_HEADING = foldForSearch('編號');

/** 編號 heads job numbers, but also 1, 2, 3…, which would make every later list look known. */
export const onlyCountsRows = (heading: string, values: readonly string[]): boolean =>
  spellingsOf(heading).includes(ROW_NUMBER_HEADING) &&
  values.every((value, index) => foldForSearch(value) === String(index + 1));
