export const checkIn = {
  title: 'Check-in',
  action: 'Check in',
  again: 'Check in again',
  none: 'Nobody has checked in yet.',
  recordLocation: 'Record location',
  locating: 'Locating… You need not wait',
  located: 'Location found, {{accuracy}}',
  accuracy: '±{{metres}} m',
  lowAccuracy: 'low accuracy',
  notRecorded: 'Location not recorded',
  privacy:
    'Only your position at this moment is kept. Administrators and the case’s technician see it; clients do not.',
  confirm: 'Confirm',
  done: 'Checked in',
};
