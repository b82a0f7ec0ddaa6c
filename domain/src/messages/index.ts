export type { AlertReason, ThreatDescription } from './alertWording';
export * from './describeAlert';
export * from './notificationTexts';
export { describeNutrientDose } from './nutritionWording';
export * from './signInSms';
