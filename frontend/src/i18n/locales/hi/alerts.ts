import type { Translation } from '../../translation';
import type * as en from '../en/alerts';

export const alertTypes: Translation<typeof en.alertTypes> = {
  irrigation: 'सिंचाई',
  pest: 'कीट-रोग',
  nutrition: 'पोषण',
  weather: 'मौसम',
};

export const alerts: Translation<typeof en.alerts> = {
  title: 'सूचनाएँ',
  titles: {
    irrigation: 'सिंचाई की सूचना',
    pest: 'कीट-रोग की सूचना',
    nutrition: 'पोषण की सूचना',
    weather: 'मौसम की सूचना',
  },
  bellLabel_one: 'सूचनाएँ, {{count, number}} नई',
  bellLabel_other: 'सूचनाएँ, {{count, number}} नई',
  newCount_one: '{{count, number}} नई',
  newCount_other: '{{count, number}} नई',
  waterDepth: 'पानी की गहराई',
  pumpTime: 'पंप का समय',
  kilograms: '{{value}} किलो',
  products: {
    urea: 'यूरिया',
    dap: 'डीएपी',
    mop: 'एमओपी',
  },
  why: 'क्यों',
  whatToLookFor: 'क्या देखें',
  whatToDo: 'क्या करें',
  calculation: 'हिसाब कैसे लगाया',
  readingTime: 'सेंसर की रीडिंग: {{time}}',
};
