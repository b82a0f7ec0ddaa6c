import type { Translation } from '../../translation';
import type * as en from '../en/alerts';

export const alertTypes: Translation<typeof en.alertTypes> = {
  irrigation: 'सिंचन',
  pest: 'कीड-रोग',
  nutrition: 'पोषण',
  weather: 'हवामान',
};

export const alerts: Translation<typeof en.alerts> = {
  title: 'सूचना',
  titles: {
    irrigation: 'सिंचनाची सूचना',
    pest: 'कीड-रोगाची सूचना',
    nutrition: 'पोषणाची सूचना',
    weather: 'हवामानाची सूचना',
  },
  bellLabel_one: 'सूचना, {{count, number}} नवीन',
  bellLabel_other: 'सूचना, {{count, number}} नवीन',
  newCount_one: '{{count, number}} नवीन',
  newCount_other: '{{count, number}} नवीन',
  waterDepth: 'पाण्याची खोली',
  pumpTime: 'पंपाची वेळ',
  kilograms: '{{value}} किलो',
  products: {
    urea: 'युरिया',
    dap: 'डीएपी',
    mop: 'एमओपी',
  },
  why: 'कारण',
  whatToLookFor: 'काय पाहावे',
  whatToDo: 'काय करावे',
  calculation: 'हिशोब कसा केला',
  readingTime: 'सेन्सरची नोंद: {{time}}',
};
