import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  notifications: 'આનું નોટિફિકેશન મોકલો',
  notificationsHint: 'યાદીમાં બધી સૂચનાઓ હંમેશાં દેખાશે.',
  callCare: 'મદદ માટે કૉલ કરો',
  account: 'ખાતું',
  about: 'એપ વિશે',
  version: 'વર્ઝન {{version}}',
  signOut: 'લૉગ આઉટ કરો',
  signOutTitle: 'આ ફોનમાંથી લૉગ આઉટ કરવું છે?',
  signOutMessage: 'ફરી લૉગ ઇન કરવા મેસેજનો કોડ જોઈશે.',
  unsentWarning_one:
    '{{count, number}} ફેરફાર હજી મોકલાયો નથી. આ જ ફોનમાં ફરી લૉગ ઇન કરશો ત્યારે જ તે જશે.',
  unsentWarning_other:
    '{{count, number}} ફેરફાર હજી મોકલાયા નથી. આ જ ફોનમાં ફરી લૉગ ઇન કરશો ત્યારે જ તે જશે.',
  deleteAccount: 'મારું ખાતું કાઢી નાખો',
  deleteTitle: 'ખાતું કાયમ માટે કાઢવું છે?',
  deleteMessage: 'તમારી વિગતો, ખેતર, ખર્ચ, પ્રશ્નો અને ફોટા ભૂંસાઈ જશે. તે પાછા નહીં મળે.',
};

export const credits: Translation<typeof en.credits> = {
  disclaimer:
    'અનુવાદ અને પાકની સલાહ એઆઈ મોડેલે લખી છે. કૃષિ વૈજ્ઞાનિકે તે હજી તપાસી નથી. શંકા હોય તો નિષ્ણાતને પૂછો.',
  title: 'આભાર',
  forecast: 'હવામાનની આગાહી',
  water: 'પાકની પાણીની જરૂરિયાત',
  crops: 'પાકના આંકડા',
  map: 'નકશો',
  design: 'અક્ષરો અને ચિહ્નો',
};
