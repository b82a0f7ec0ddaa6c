export * from './signInSms';
