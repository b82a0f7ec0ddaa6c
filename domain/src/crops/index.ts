export * from './publishedChanges';
export * from './stageEdits';
export * from './stages';
export * from './validateCrop';
