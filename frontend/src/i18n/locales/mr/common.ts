import type { Translation } from '../../translation';
import type * as en from '../en/common';

export const common: Translation<typeof en.common> = {
  appName: 'ऋतुमित्र',
  back: 'मागे',
  close: 'बंद करा',
  cancel: 'रद्द करा',
  continue: 'पुढे चला',
  save: 'सेव्ह करा',
  saved: 'सेव्ह झाले',
  edit: 'बदला',
  delete: 'हटवा',
  select: 'निवडा',
  all: 'सर्व',
  chooseDate: 'तारीख निवडा',
  loading: 'थोडे थांबा…',
  loadFailed: 'माहिती मिळाली नाही',
  retry: 'पुन्हा प्रयत्न करा',
  discardTitle: 'सेव्ह न करता जायचे?',
  discardMessage: 'तुम्ही इथे भरलेली माहिती पुसली जाईल.',
  discard: 'सोडून द्या',
  keepEditing: 'इथेच थांबा',
  done: 'झाले',
  showMore: 'आणखी दाखवा',
};

export const tabs: Translation<typeof en.tabs> = {
  home: 'होम',
  weather: 'हवामान',
  calendar: 'दिनदर्शिका',
  tracker: 'नोंदवही',
  advice: 'सल्ला',
  settings: 'सेटिंग्ज',
};

export const time: Translation<typeof en.time> = {
  today: 'आज',
  tomorrow: 'उद्या',
  yesterday: 'काल',
  justNow: 'आत्ताच',
  minutesAgo_one: '{{count, number}} मिनिटापूर्वी',
  minutesAgo_other: '{{count, number}} मिनिटांपूर्वी',
  hoursAgo_one: '{{count, number}} तासापूर्वी',
  hoursAgo_other: '{{count, number}} तासांपूर्वी',
  daysAgo_one: '{{count, number}} दिवसापूर्वी',
  daysAgo_other: '{{count, number}} दिवसांपूर्वी',
  now: 'आता',
};

export const sync: Translation<typeof en.sync> = {
  updated: '{{age}} अपडेट झाले',
  offline: 'इंटरनेट नाही. शेवटचे अपडेट: {{time}}',
  pending: 'पाठवायचे बाकी',
  refused: 'स्वीकारले नाही',
  pendingCount_one: '{{count, number}} बदल पाठवायचा बाकी आहे',
  pendingCount_other: '{{count, number}} बदल पाठवायचे बाकी आहेत',
  refusedCount_one: '{{count, number}} बदल स्वीकारला गेला नाही',
  refusedCount_other: '{{count, number}} बदल स्वीकारले गेले नाहीत',
};
