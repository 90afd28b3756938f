export * from './records';
export * from './sync';
