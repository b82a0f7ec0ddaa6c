import type { Translation } from '../../translation';
import type * as en from '../en/tracker';

export const inputUnits: Translation<typeof en.inputUnits> = {
  L: 'लिटर',
  kg: 'किलो',
  g: 'ग्रॅम',
  ml: 'मिली',
  bag: 'गोणी',
  quintal: 'क्विंटल',
  hour: 'तास',
};

export const inputQuantities: Translation<typeof en.inputQuantities> = {
  L_one: '{{count, number}} लिटर',
  L_other: '{{count, number}} लिटर',
  kg_one: '{{count, number}} किलो',
  kg_other: '{{count, number}} किलो',
  g_one: '{{count, number}} ग्रॅम',
  g_other: '{{count, number}} ग्रॅम',
  ml_one: '{{count, number}} मिली',
  ml_other: '{{count, number}} मिली',
  bag_one: '{{count, number}} गोणी',
  bag_other: '{{count, number}} गोण्या',
  quintal_one: '{{count, number}} क्विंटल',
  quintal_other: '{{count, number}} क्विंटल',
  hour_one: '{{count, number}} तास',
  hour_other: '{{count, number}} तास',
};

export const tracker: Translation<typeof en.tracker> = {
  activities: 'कामे',
  summary: 'एकूण हिशोब',
  year: 'वर्ष',
  allYears: 'सर्व वर्षे',
  allTypes: 'सर्व कामे',
  entryCount_one: '{{count, number}} नोंद',
  entryCount_other: '{{count, number}} नोंदी',
  emptyTitle: 'अजून काही लिहिलेले नाही',
  emptyMessage: 'प्रत्येक काम आणि त्याचा खर्च लिहा. कोणत्या पिकावर किती खर्च झाला ते कळेल.',
  noMatches: 'अशी नोंद नाही',
  clearFilters: 'सर्व नोंदी दाखवा',
  export: 'हिशोबाची फाइल पाठवा',
};

export const spending: Translation<typeof en.spending> = {
  total: 'एकूण खर्च',
  totalInYear: '{{year}} मधील एकूण खर्च',
  topCrop: 'सर्वात जास्त खर्च: {{crop}}, {{share}}',
  groupedBy: 'खर्चाची विभागणी',
  wholeSeasons: 'प्रत्येक हंगामाचा पूर्ण खर्च दिसतो, काही खर्च वेगळ्या वर्षी झाला असला तरी.',
  byType: 'पैसा कुठे खर्च झाला',
  perAcre: 'एकरी खर्च',
  empty: 'अजून खर्च नाही',
};

export const activity: Translation<typeof en.activity> = {
  add: 'काम किंवा खर्च जोडा',
  edit: 'नोंद बदला',
  type: 'काम',
  cost: 'खर्च (₹)',
  quantity: 'प्रमाण',
  unit: 'एकक',
  notes: 'टीप',
  optional: 'आवश्यक नाही',
  lastPicking: 'ही शेवटची तोडणी आहे का?',
  morePickings: 'नाही, अजून बाकी आहे',
  noMorePickings: 'हो, शेवटची',
  completesDoseTask: 'सेव्ह केल्यावर खताचे बाकी काम झाले असे धरले जाईल.',
  hoursWithoutFlow: 'पंपाचा प्रवाह माहीत नाही, म्हणून हे एक पूर्ण सिंचन धरले जाईल.',
  plotReopened: 'प्लॉट पुन्हा सुरू झाला.',
  closesPlot: 'सेव्ह केल्यावर हा प्लॉट बंद होईल आणि त्याच्या सूचना थांबतील. दिनदर्शिकेत तो पुन्हा सुरू करता येईल.',
  save: 'नोंद सेव्ह करा',
  delete: 'नोंद हटवा',
  deleteTitle: 'ही नोंद हटवायची?',
  deleteMessage: 'ती एकूण हिशोबात धरली जाणार नाही. ती परत आणता येणार नाही.',
};
