import type { ChangeOp } from './schemas/change';

export interface ChangeRoute {
  method: 'POST' | 'PATCH' | 'DELETE';
  path: string;
}

/** Where each change travels. `:recordId` is the payload's id; a DELETE puts the rest in the query. */
export const CHANGE_ROUTES: Record<ChangeOp, ChangeRoute> = {
  checkIn: { method: 'POST', path: '/cases/:id/checkins' },
  saveItem: { method: 'POST', path: '/cases/:id/items' },
  deleteItem: { method: 'DELETE', path: '/cases/:id/items/:recordId' },
  addPhoto: { method: 'POST', path: '/cases/:id/photos' },
  editPhoto: { method: 'PATCH', path: '/cases/:id/photos/:recordId' },
  deletePhoto: { method: 'DELETE', path: '/cases/:id/photos/:recordId' },
  addNote: { method: 'POST', path: '/cases/:id/notes' },
  saveFindings: { method: 'POST', path: '/cases/:id/findings' },
  signOff: { method: 'POST', path: '/cases/:id/signoff' },
  submit: { method: 'POST', path: '/cases/:id/submit' },
  edit: { method: 'PATCH', path: '/cases/:id' },
  assign: { method: 'POST', path: '/cases/:id/assign' },
  return: { method: 'POST', path: '/cases/:id/return' },
  close: { method: 'POST', path: '/cases/:id/close' },
  cancel: { method: 'POST', path: '/cases/:id/cancel' },
};
