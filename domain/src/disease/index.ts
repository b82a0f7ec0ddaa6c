export * from './infectionRisk';
