export const signOff = {
  title: 'Sign-off',
  start: 'Get signature',
  again: 'Sign again',
  none: 'Not signed. The occupant’s signature is optional.',
  name: 'Occupant’s name',
  signature: 'Signature',
  hint: 'Sign in the box with a finger',
  statement: 'By signing, I confirm that this inspection took place at {{address}}.',
  changedSince: 'The record has changed since it was signed',
};
