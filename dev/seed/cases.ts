import type { CaseStatus } from '../../domain/schemas/case';
import type { JOBS } from './jobs';

export interface DemoCase {
  stage: CaseStatus | 'cancelled';
  siteAddress: string;
  contactName: string;
  job: keyof typeof JOBS;
  /** Days from today. */
  opened: number;
  due: number;
  /** Counts from 1. */
  technician?: number;
  visits?: number[];
  nextVisit?: number;
  urgent?: boolean;
  noAccess?: boolean;
}

const demo = (
  stage: DemoCase['stage'],
  [opened, due]: [number, number],
  job: DemoCase['job'],
  contactName: string,
  siteAddress: string,
  more: Partial<DemoCase> = {},
): DemoCase => ({ stage, opened, due, job, contactName, siteAddress, ...more });

/** Oldest first. The streets are real; the buildings and people are invented. */
// prettier-ignore
export const DEMO_CASES = [
  demo('closed', [-50, -40], 'window', 'Mr Fung', 'Flat C, 18/F, Azure Heights, 62 Conduit Road, Mid-Levels', { technician: 1, visits: [-46] }),
  demo('closed', [-45, -35], 'kitchen', '何太', '九龍深水埗福榮街１８８號榮昌樓６樓Ｂ室', { technician: 2, visits: [-41] }),
  demo('closed', [-43, -30], 'bathroom', 'Ms Santos', 'Flat 2, 9/F, Harbour Lodge, 15 Tai Hong Street, Sai Wan Ho', { technician: 3, visits: [-39, -33] }),
  demo('cancelled', [-37, -28], 'wall', '羅先生', '新界元朗教育路４５號豐年閣３樓Ａ室', { technician: 2 }),
  demo('closed', [-35, -22], 'wall', '鄧小姐', '新界荃灣沙咀道２１０號翠濤居２座２１樓Ｅ室', { technician: 2, visits: [-26] }),
  demo('closed', [-30, -6], 'bathroom', 'Mrs Cheung', 'Flat A, 23/F, Tower 2, Maple Gardens, 8 Tai Koo Shing Road, Quarry Bay', { technician: 1, visits: [-27, -18, -8] }),
  demo('closed', [-28, -17], 'window', 'Mr Whitfield', 'House 7, Coral Villas, 30 Hiram’s Highway, Sai Kung', { technician: 3, visits: [-20] }),
  demo('closed', [-23, -10], 'kitchen', '馬先生', '香港北角英皇道３３８號華輝大廈１２樓Ｄ室', { technician: 2, visits: [-13] }),
  demo('in_progress', [-21, 2], 'bathroom', 'Mrs Lee', 'Flat B, 12/F, Golden Crest Mansion, 120 Waterloo Road, Ho Man Tin', { technician: 1, visits: [-18, -11, -4], nextVisit: 0 }),
  demo('submitted', [-18, -1], 'bathroom', 'Mr Kwok', 'Flat F, 31/F, Block 3, Riverside Terrace, 2 On King Street, Sha Tin', { technician: 1, visits: [-15, -8, -1] }),
  demo('closed', [-16, -2], 'window', 'Ms Ng', '4/F, Wing Lok House, 77 Queen’s Road West, Sheung Wan', { technician: 3, visits: [-3] }),
  demo('returned', [-14, 1], 'window', 'Dr Yip', 'Flat D, 7/F, Evergreen Court, 19 Broadcast Drive, Kowloon Tong', { technician: 1, visits: [-3] }),
  demo('in_progress', [-13, -2], 'kitchen', '黃婆婆', '九龍黃大仙龍翔道啓明邨明德樓１５０８室', { technician: 2, visits: [-9], nextVisit: 1 }),
  demo('submitted', [-12, 2], 'kitchen', '梁先生', '九龍茘枝角長沙灣道８３３號美景臺４座９樓Ｃ室', { technician: 2, visits: [-8, -2] }),
  demo('assigned', [-10, -1], 'wall', '周太', '九龍土瓜灣馬頭圍道２６８號安泰大厦８樓Ｆ室（𨋢口左轉）', { technician: 1, noAccess: true }),
  demo('returned', [-10, -1], 'wall', '蘇小姐', '新界大埔廣福道９０號寶湖閣５樓Ｂ室', { technician: 2, visits: [-4] }),
  demo('submitted', [-9, 3], 'window', 'Mr Mehta', 'Flat E, 26/F, Seaview Tower, 11 Ap Lei Chau Drive, Ap Lei Chau', { technician: 3, visits: [-1], urgent: true }),
  demo('in_progress', [-8, 4], 'bathroom', 'Ms Tsang', 'Flat 5, 14/F, Block B, Lakeside Plaza, 9 Tong Tak Street, Tseung Kwan O', { technician: 3, visits: [-2], nextVisit: 2 }),
  demo('assigned', [-7, -3], 'window', 'Mr Au', 'Unit 1103, Kin Yip Industrial Centre, 52 Hoi Yuen Road, Kwun Tong', { technician: 3 }),
  demo('in_progress', [-6, 0], 'kitchen', '林先生', '香港灣仔軒尼詩道３０２號金豐樓１０樓Ａ室', { technician: 1, visits: [-1], urgent: true }),
  demo('in_progress', [-5, 6], 'wall', '郭太', '新界屯門青山公路１６８號海韻花園１座１７樓Ｇ室', { technician: 2, visits: [-1] }),
  demo('assigned', [-4, 5], 'window', 'Ms Chow', 'Flat A, 5/F, Kam Fai Building, 41 Belcher’s Street, Kennedy Town', { technician: 1, nextVisit: 3 }),
  demo('assigned', [-4, 1], 'kitchen', '葉先生', '九龍旺角花園街１３６號利發大廈４樓後座', { technician: 2, nextVisit: 0 }),
  demo('assigned', [-3, 9], 'bathroom', 'Mrs Tam', 'Flat H, 40/F, Tower 6, Coastal Rise, 1 Kin Tung Road, Tung Chung', { technician: 3 }),
  demo('assigned', [-2, 3], 'wall', '管理處 譚主任', '新界葵涌興芳路１８０號葵景苑Ｃ座地下電錶房', { technician: 2, urgent: true }),
  demo('draft', [-2, 12], 'window', 'Mr Lo', 'Flat B, 3/F, Banyan House, 28 Blue Pool Road, Happy Valley'),
  demo('assigned', [-1, 1], 'bathroom', 'Mr Ho', 'Flat C, 16/F, Fortune Court, 215 Nathan Road, Jordan', { technician: 1, urgent: true, nextVisit: 0 }),
  demo('assigned', [-1, 10], 'kitchen', '謝小姐', '新界沙田大圍積福街３３號富雅居１１樓Ｄ室', { technician: 1 }),
  demo('draft', [-1, 6], 'wall', '麥先生', '香港筲箕灣東大街６６號東昇樓７樓Ｃ室'),
  demo('draft', [-1, 2], 'bathroom', 'Ms Pang', 'Flat 1, 20/F, Victory Heights, 3 Hung Lok Road, Hung Hom', { urgent: true }),
];
