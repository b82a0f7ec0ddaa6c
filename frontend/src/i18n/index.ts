export * from './dateFormats';
export * from './i18n';
