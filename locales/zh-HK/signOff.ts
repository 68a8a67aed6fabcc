import type { signOff as english } from '../en/signOff';
import type { Translation } from '../translation';

export const signOff: Translation<typeof english> = {
  title: '住戶簽署',
  start: '請住戶簽署',
  again: '重新簽署',
  none: '未有簽署。住戶簽署並非必須。',
  name: '住戶姓名',
  signature: '簽名',
  hint: '請用手指在方格內簽名',
  statement: '本人簽署確認已在{{address}}進行是次檢查。',
  changedSince: '記錄在簽署後曾經修改',
};
