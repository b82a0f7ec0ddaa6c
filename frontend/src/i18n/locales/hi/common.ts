import type { Translation } from '../../translation';
import type * as en from '../en/common';

export const common: Translation<typeof en.common> = {
  appName: 'ऋतुमित्र',
  back: 'वापस',
  close: 'बंद करें',
  cancel: 'रद्द करें',
  continue: 'आगे बढ़ें',
  save: 'सेव करें',
  saved: 'सेव हो गया',
  edit: 'बदलें',
  delete: 'हटाएँ',
  select: 'चुनें',
  all: 'सभी',
  chooseDate: 'तारीख चुनें',
  loading: 'थोड़ा रुकें…',
  loadFailed: 'जानकारी नहीं आ पाई',
  retry: 'फिर कोशिश करें',
  discardTitle: 'बिना सेव किए जाएँ?',
  discardMessage: 'आपने यहाँ जो भरा है वह मिट जाएगा।',
  discard: 'छोड़ दें',
  keepEditing: 'यहीं रहें',
  done: 'हो गया',
  showMore: 'और दिखाएँ',
};

export const tabs: Translation<typeof en.tabs> = {
  home: 'होम',
  weather: 'मौसम',
  calendar: 'कैलेंडर',
  tracker: 'हिसाब',
  advice: 'सलाह',
  settings: 'सेटिंग',
};

export const time: Translation<typeof en.time> = {
  today: 'आज',
  tomorrow: 'कल',
  yesterday: 'बीता कल',
  justNow: 'अभी-अभी',
  minutesAgo_one: '{{count, number}} मिनट पहले',
  minutesAgo_other: '{{count, number}} मिनट पहले',
  hoursAgo_one: '{{count, number}} घंटा पहले',
  hoursAgo_other: '{{count, number}} घंटे पहले',
  daysAgo_one: '{{count, number}} दिन पहले',
  daysAgo_other: '{{count, number}} दिन पहले',
  now: 'अभी',
};

export const sync: Translation<typeof en.sync> = {
  updated: '{{age}} अपडेट हुआ',
  offline: 'इंटरनेट नहीं है। पिछला अपडेट: {{time}}',
  pending: 'भेजना बाकी',
  refused: 'स्वीकार नहीं हुआ',
  pendingCount_one: '{{count, number}} बदलाव भेजना बाकी है',
  pendingCount_other: '{{count, number}} बदलाव भेजने बाकी हैं',
  refusedCount_one: '{{count, number}} बदलाव स्वीकार नहीं हुआ',
  refusedCount_other: '{{count, number}} बदलाव स्वीकार नहीं हुए',
};
