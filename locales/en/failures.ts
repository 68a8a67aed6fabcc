export const failures = {
  unreachable: 'Cannot reach the server. Check your connection and try again',
  not_saved: 'This could not be saved on this device. Free some storage and try again',
  file_missing: 'The photo’s file is no longer on this phone',
  use_phone: 'This site is for administrators. Technicians use the Tidemark phone app',
  unknown: 'Something went wrong. Try again',
  account_disabled: 'Account disabled, contact your administrator',
};
