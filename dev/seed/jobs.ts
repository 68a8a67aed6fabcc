import type { SceneName } from '../scenes';

export interface Job {
  scenes: SceneName[];
  complaint: string;
  place: string;
  points: string[];
  findings: string;
  recommendations: string;
}

export const JOBS = {
  bathroom: {
    scenes: ['bathroom', 'ceiling'],
    complaint: 'Brown stain on the bathroom ceiling. It drips after the flat above showers.',
    place: 'Bathroom ceiling',
    points: ['Ceiling by the soil pipe', 'Ceiling by the door'],
    findings:
      'The bathroom ceiling is damp around the soil pipe, with tide lines and early mould. Dye from a ponding test in the shower above appeared on this ceiling. The likely source is failed waterproofing at the floor drain of the flat above.',
    recommendations:
      'Renew the waterproofing of the shower floor above and reseal its drain. Let the slab dry for four weeks, measure again, then make good the ceiling.',
  },
  window: {
    scenes: ['window', 'wall'],
    complaint: 'Paint blisters under the bedroom window after heavy rain.',
    place: 'Bedroom window',
    points: ['Wall under the sill', 'Wall at skirting'],
    findings:
      'The sealant around the window frame has hardened and cracked. Spraying the frame from outside raised the reading under the sill within 20 minutes.',
    recommendations:
      'Rake out and replace the sealant, grout the gap under the frame, and repaint once the wall is dry.',
  },
  kitchen: {
    scenes: ['ceiling', 'wall'],
    complaint: '廚房天花有水漬，範圍持續擴大，油漆開始剝落。',
    place: '廚房天花',
    points: ['天花近去水喉', '牆身近電掣'],
    findings:
      '廚房天花有明顯水漬。於樓上單位鋅盤進行色水測試後，天花出現相同顏色，相信源頭為樓上去水喉接駁位。',
    recommendations: '更換樓上單位鋅盤去水喉，待石屎乾透後覆檢，再修補批盪及油漆。',
  },
  wall: {
    scenes: ['wall', 'bathroom'],
    complaint: '客廳近浴室的牆身發霉，地板變黑。',
    place: '客廳牆身',
    points: ['牆腳近浴室', '牆身一米高'],
    findings: '牆腳濕度偏高，位置與浴室企缸相對。供水喉壓力測試正常，相信是企缸防水層失效。',
    recommendations: '重做企缸牆身及地台防水層，四星期後覆檢濕度。',
  },
} satisfies Record<string, Job>;
