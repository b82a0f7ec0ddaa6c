import type { Translation } from '../../translation';
import type * as en from '../en/common';

export const common: Translation<typeof en.common> = {
  appName: 'ઋતુમિત્ર',
  back: 'પાછા',
  close: 'બંધ કરો',
  cancel: 'રદ કરો',
  continue: 'આગળ વધો',
  save: 'સેવ કરો',
  saved: 'સેવ થઈ ગયું',
  edit: 'બદલો',
  delete: 'કાઢી નાખો',
  select: 'પસંદ કરો',
  all: 'બધા',
  chooseDate: 'તારીખ પસંદ કરો',
  loading: 'થોડી રાહ જુઓ…',
  loadFailed: 'માહિતી મળી નહીં',
  retry: 'ફરી પ્રયાસ કરો',
  discardTitle: 'સેવ કર્યા વગર જવું છે?',
  discardMessage: 'તમે અહીં ભરેલી વિગતો ભૂંસાઈ જશે.',
  discard: 'છોડી દો',
  keepEditing: 'અહીં જ રહો',
  done: 'થઈ ગયું',
  showMore: 'વધુ બતાવો',
};

export const tabs: Translation<typeof en.tabs> = {
  home: 'હોમ',
  weather: 'હવામાન',
  calendar: 'કેલેન્ડર',
  tracker: 'હિસાબ',
  advice: 'સલાહ',
  settings: 'સેટિંગ',
};

export const time: Translation<typeof en.time> = {
  today: 'આજે',
  tomorrow: 'આવતીકાલે',
  yesterday: 'ગઈકાલે',
  justNow: 'હમણાં જ',
  minutesAgo_one: '{{count, number}} મિનિટ પહેલાં',
  minutesAgo_other: '{{count, number}} મિનિટ પહેલાં',
  hoursAgo_one: '{{count, number}} કલાક પહેલાં',
  hoursAgo_other: '{{count, number}} કલાક પહેલાં',
  daysAgo_one: '{{count, number}} દિવસ પહેલાં',
  daysAgo_other: '{{count, number}} દિવસ પહેલાં',
  now: 'અત્યારે',
};

export const sync: Translation<typeof en.sync> = {
  updated: '{{age}} અપડેટ થયું',
  offline: 'ઇન્ટરનેટ નથી. છેલ્લું અપડેટ: {{time}}',
  pending: 'મોકલવાનું બાકી',
  refused: 'સ્વીકારાયું નથી',
  pendingCount_one: '{{count, number}} ફેરફાર મોકલવાનો બાકી છે',
  pendingCount_other: '{{count, number}} ફેરફાર મોકલવાના બાકી છે',
  refusedCount_one: '{{count, number}} ફેરફાર સ્વીકારાયો નથી',
  refusedCount_other: '{{count, number}} ફેરફાર સ્વીકારાયા નથી',
};
