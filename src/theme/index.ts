export * from './brand';
export * from './colors';
export * from './gradients';
export * from './layout';
export * from './type';
