export * from './formatNumber';
export * from './parseInput';
export * from './units';
