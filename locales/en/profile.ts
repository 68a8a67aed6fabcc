export const profile = {
  title: 'Profile',
  language: 'Language',
  offline: 'No connection to the server',
  unsentTitle_one: 'Sign out with {{count}} unsent entry?',
  unsentTitle_other: 'Sign out with {{count}} unsent entries?',
  unsentBody:
    'Unsent work stays on this phone, and reaches the office only after you sign in here again.',
  stay: 'Stay signed in',
};
