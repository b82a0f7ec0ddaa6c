export * from './evaluateFormula';
export * from './validateRule';
