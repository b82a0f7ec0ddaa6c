export * from './harvest';
