import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  title: '相片',
  add: '新增相片',
  none: '沒有相片。',
  sources: {
    camera: '相機',
    library: '相簿',
  },
  sourceHint: '可在相簿一次選取多張，先儲存，稍後才標記。',
  numbered: '相片 {{number}}',
  added: '已新增 {{total}} 張相片',
  unreadable_one: '{{count}} 個檔案不是可開啟的圖片，已略過',
  unreadable_other: '{{count}} 個檔案不是可開啟的圖片，已略過',
  failed: {
    camera: '相機未能拍攝，請再試',
    library: '未能從相簿取得圖片，請再試',
  },
  denied: {
    camera: {
      title: '請允許使用相機',
      body: 'Tidemark 需要使用相機拍攝現場。請在「設定」開啟相機權限後返回。',
    },
    library: {
      title: '請允許存取相簿',
      body: 'Tidemark 需要存取相簿，才可加入已拍攝的相片。請在「設定」開啟權限後返回。',
    },
  },
  openSettings: '開啟設定',
  canvas: '要標記的相片',
  tool: '工具',
  tools: {
    circle: '圓圈',
    arrow: '箭嘴',
    text: '文字',
    move: '移動',
  },
  hints: {
    circle: '由目標的中心向外拖曳',
    arrow: '向箭嘴所指的位置拖曳',
    text: '輕按要加入讀數或文字的位置',
    move: '拖曳標記，或在放大後拖曳相片',
  },
  colour: '顏色',
  colours: {
    red: '紅色',
    yellow: '黃色',
    white: '白色',
  },
  deleteMark: '刪除標記',
  tooManyMarks: '每張相片最多 {{limit}} 個標記',
  addText: '加入文字',
  stampReading: '印上已儲存的讀數',
  textField: '讀數或文字',
  textExample: '28%',
  placeText: '加到相片',
  captionTitle: '描述這張相片',
  captionHint: '會在報告的相片下方顯示',
  discard: {
    photo: {
      title: '捨棄這張相片？',
      body: '相片及其標記都不會儲存。',
    },
    marks: {
      title: '捨棄新的標記？',
      body: '相片會保持上次儲存的樣子。',
    },
  },
  zoomIn: '放大',
  zoomOut: '縮小',
  previous: '上一張',
  next: '下一張',
  annotate: '標記',
  delete: '刪除相片',
  deleteTitle: '刪除相片 {{number}}？',
  deleteBody: '相片會從個案及報告移除，而且無法復原。',
  gone: '找不到相片',
  needsConnection: '此裝置沒有這張相片，暫時亦未能下載',
};
