export * from './fakeServices';
export * from './recordBuilders';
export * from './renderApp';
export * from './stubApi';
