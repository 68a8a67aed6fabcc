export const notes = {
  title: 'Notes',
  add: 'Add note',
  field: 'Note',
  hint: 'For staff only. Notes are not printed in the report',
  none: 'No notes.',
  noAccess: 'No access',
  noAccessLine: 'Could not get in',
  noAccessSaved: 'Noted. The office will be alerted',
};
