export * from './DeletedRecordScreen';
export * from './SyncStatusLine';
export * from './WriteStatusTag';
