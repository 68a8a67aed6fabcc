export * from './alerts';
export * from './channels';
export * from './dates';
export * from './errors';
export * from './failures';
export * from './problems';
export * from './sheet';
