export * from './nutrientDose';
