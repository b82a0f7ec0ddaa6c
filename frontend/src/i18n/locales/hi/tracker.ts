import type { Translation } from '../../translation';
import type * as en from '../en/tracker';

export const inputUnits: Translation<typeof en.inputUnits> = {
  L: 'लीटर',
  kg: 'किलो',
  g: 'ग्राम',
  ml: 'एमएल',
  bag: 'बोरी',
  quintal: 'क्विंटल',
  hour: 'घंटे',
};

export const inputQuantities: Translation<typeof en.inputQuantities> = {
  L_one: '{{count, number}} लीटर',
  L_other: '{{count, number}} लीटर',
  kg_one: '{{count, number}} किलो',
  kg_other: '{{count, number}} किलो',
  g_one: '{{count, number}} ग्राम',
  g_other: '{{count, number}} ग्राम',
  ml_one: '{{count, number}} एमएल',
  ml_other: '{{count, number}} एमएल',
  bag_one: '{{count, number}} बोरी',
  bag_other: '{{count, number}} बोरी',
  quintal_one: '{{count, number}} क्विंटल',
  quintal_other: '{{count, number}} क्विंटल',
  hour_one: '{{count, number}} घंटा',
  hour_other: '{{count, number}} घंटे',
};

export const tracker: Translation<typeof en.tracker> = {
  activities: 'काम',
  summary: 'कुल हिसाब',
  year: 'साल',
  allYears: 'सभी साल',
  allTypes: 'सभी काम',
  entryCount_one: '{{count, number}} एंट्री',
  entryCount_other: '{{count, number}} एंट्री',
  emptyTitle: 'अभी कुछ नहीं लिखा है',
  emptyMessage: 'हर काम और उसका खर्च लिखें। पता चलेगा कि किस फसल पर कितना लगा।',
  noMatches: 'ऐसी कोई एंट्री नहीं है',
  clearFilters: 'सभी एंट्री दिखाएँ',
  export: 'हिसाब की फ़ाइल भेजें',
};

export const spending: Translation<typeof en.spending> = {
  total: 'कुल खर्च',
  totalInYear: '{{year}} में कुल खर्च',
  topCrop: 'सबसे ज़्यादा खर्च {{crop}} पर: {{share}}',
  groupedBy: 'खर्च का बँटवारा',
  wholeSeasons: 'हर सीज़न का पूरा खर्च दिखता है, चाहे कुछ खर्च किसी और साल हुआ हो।',
  byType: 'पैसा कहाँ लगा',
  perAcre: 'प्रति एकड़ खर्च',
  empty: 'अभी कोई खर्च नहीं है',
};

export const activity: Translation<typeof en.activity> = {
  add: 'काम या खर्च जोड़ें',
  edit: 'एंट्री बदलें',
  type: 'काम',
  cost: 'खर्च (₹)',
  quantity: 'मात्रा',
  unit: 'इकाई',
  notes: 'और जानकारी',
  optional: 'ज़रूरी नहीं',
  lastPicking: 'क्या यह आखिरी तुड़ाई है?',
  morePickings: 'नहीं, अभी बाकी है',
  noMorePickings: 'हाँ, आखिरी है',
  completesDoseTask: 'सेव करने पर खाद का बाकी काम पूरा माना जाएगा।',
  hoursWithoutFlow: 'पंप का बहाव पता नहीं है, इसलिए इसे एक पूरी सिंचाई माना जाएगा।',
  plotReopened: 'प्लॉट फिर चालू हो गया।',
  closesPlot: 'सेव करने पर यह प्लॉट बंद होगा और इसकी सूचनाएँ रुक जाएँगी। इसे कैलेंडर में फिर चालू कर सकते हैं।',
  save: 'एंट्री सेव करें',
  delete: 'एंट्री हटाएँ',
  deleteTitle: 'यह एंट्री हटाएँ?',
  deleteMessage: 'यह कुल हिसाब में नहीं गिनी जाएगी। इसे वापस नहीं ला सकते।',
};
