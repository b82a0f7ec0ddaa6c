import type { Translation } from '../../translation';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {
  greeting: 'નમસ્તે, {{name}}',
  unread: 'નવી',
  newAlerts: 'નવી સૂચનાઓ',
  allAlerts: 'બધી સૂચનાઓ જુઓ',
  morePlots_one: 'વધુ {{count, number}} પ્લોટ જુઓ',
  morePlots_other: 'વધુ {{count, number}} પ્લોટ જુઓ',
  benefits: {
    irrigation: 'પાણી ક્યારે અને કેટલું આપવું',
    weather: '7 દિવસની હવામાન આગાહી',
    pest: 'રોગ-જીવાતની આગોતરી સૂચના',
  },
};
