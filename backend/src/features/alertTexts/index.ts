export { restoreAlertTexts, storeAlertTexts } from './service';
