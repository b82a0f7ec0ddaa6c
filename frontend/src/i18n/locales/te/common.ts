import type { Translation } from '../../translation';
import type * as en from '../en/common';

export const common: Translation<typeof en.common> = {
  appName: 'ఋతుమిత్ర',
  back: 'వెనుకకు',
  close: 'మూసివేయండి',
  cancel: 'రద్దు చేయండి',
  continue: 'కొనసాగించండి',
  save: 'సేవ్ చేయండి',
  saved: 'సేవ్ అయింది',
  edit: 'మార్చండి',
  delete: 'తొలగించండి',
  select: 'ఎంచుకోండి',
  all: 'అన్నీ',
  chooseDate: 'తేదీ ఎంచుకోండి',
  loading: 'కొంచెం ఆగండి…',
  loadFailed: 'సమాచారం రాలేదు',
  retry: 'మళ్లీ ప్రయత్నించండి',
  discardTitle: 'సేవ్ చేయకుండా వెళ్లాలా?',
  discardMessage: 'మీరు ఇక్కడ నింపిన వివరాలు పోతాయి.',
  discard: 'వదిలేయండి',
  keepEditing: 'ఇక్కడే ఉండండి',
  done: 'పూర్తయింది',
  showMore: 'మరిన్ని చూపండి',
};

export const tabs: Translation<typeof en.tabs> = {
  home: 'హోమ్',
  weather: 'వాతావరణం',
  calendar: 'క్యాలెండర్',
  tracker: 'ఖర్చులు',
  advice: 'సలహా',
  settings: 'సెట్టింగ్స్',
};

export const time: Translation<typeof en.time> = {
  today: 'ఈరోజు',
  tomorrow: 'రేపు',
  yesterday: 'నిన్న',
  justNow: 'ఇప్పుడే',
  minutesAgo_one: '{{count, number}} నిమిషం క్రితం',
  minutesAgo_other: '{{count, number}} నిమిషాల క్రితం',
  hoursAgo_one: '{{count, number}} గంట క్రితం',
  hoursAgo_other: '{{count, number}} గంటల క్రితం',
  daysAgo_one: '{{count, number}} రోజు క్రితం',
  daysAgo_other: '{{count, number}} రోజుల క్రితం',
  now: 'ఇప్పుడు',
};

export const sync: Translation<typeof en.sync> = {
  updated: '{{age}} అప్‌డేట్ అయింది',
  offline: 'ఇంటర్నెట్ లేదు. చివరి అప్‌డేట్: {{time}}',
  pending: 'పంపాల్సి ఉంది',
  refused: 'స్వీకరించలేదు',
  pendingCount_one: '{{count, number}} మార్పు పంపాల్సి ఉంది',
  pendingCount_other: '{{count, number}} మార్పులు పంపాల్సి ఉన్నాయి',
  refusedCount_one: '{{count, number}} మార్పును స్వీకరించలేదు',
  refusedCount_other: '{{count, number}} మార్పులను స్వీకరించలేదు',
};
