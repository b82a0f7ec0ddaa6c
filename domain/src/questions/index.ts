export * from './buildQuestion';
export * from './questionState';
