export * from './designTokens';
export * from './fonts';
export * from './libraryThemes';
