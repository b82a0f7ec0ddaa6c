import type { Translation } from '../../translation';
import type * as en from '../en/tracker';

export const inputUnits: Translation<typeof en.inputUnits> = {
  L: 'లీటర్లు',
  kg: 'కిలోలు',
  g: 'గ్రాములు',
  ml: 'మి.లీ',
  bag: 'బస్తాలు',
  quintal: 'క్వింటాళ్లు',
  hour: 'గంటలు',
};

export const inputQuantities: Translation<typeof en.inputQuantities> = {
  L_one: '{{count, number}} లీటరు',
  L_other: '{{count, number}} లీటర్లు',
  kg_one: '{{count, number}} కిలో',
  kg_other: '{{count, number}} కిలోలు',
  g_one: '{{count, number}} గ్రాము',
  g_other: '{{count, number}} గ్రాములు',
  ml_one: '{{count, number}} మి.లీ',
  ml_other: '{{count, number}} మి.లీ',
  bag_one: '{{count, number}} బస్తా',
  bag_other: '{{count, number}} బస్తాలు',
  quintal_one: '{{count, number}} క్వింటా',
  quintal_other: '{{count, number}} క్వింటాళ్లు',
  hour_one: '{{count, number}} గంట',
  hour_other: '{{count, number}} గంటలు',
};

export const tracker: Translation<typeof en.tracker> = {
  activities: 'పనులు',
  summary: 'మొత్తం లెక్క',
  year: 'ఏడాది',
  allYears: 'అన్ని ఏళ్లు',
  allTypes: 'అన్ని పనులు',
  entryCount_one: '{{count, number}} నమోదు',
  entryCount_other: '{{count, number}} నమోదులు',
  emptyTitle: 'ఇంకా ఏమీ రాయలేదు',
  emptyMessage: 'ప్రతి పనిని, దాని ఖర్చును రాయండి. ఏ పంటకు ఎంత అయిందో తెలుస్తుంది.',
  noMatches: 'అలాంటి నమోదు లేదు',
  clearFilters: 'అన్ని నమోదులు చూపండి',
  export: 'లెక్కల ఫైల్ పంపండి',
};

export const spending: Translation<typeof en.spending> = {
  total: 'మొత్తం ఖర్చు',
  totalInYear: '{{year}}లో మొత్తం ఖర్చు',
  topCrop: 'ఎక్కువ ఖర్చు {{crop}} పంటకు: {{share}}',
  groupedBy: 'ఖర్చుల విభజన',
  wholeSeasons: 'కొంత ఖర్చు వేరే ఏడాదిలో అయినా, ప్రతి సీజన్ పూర్తి ఖర్చు కనిపిస్తుంది.',
  byType: 'డబ్బు దేనికి ఖర్చయింది',
  perAcre: 'ఎకరానికి ఖర్చు',
  empty: 'ఇంకా ఖర్చులు లేవు',
};

export const activity: Translation<typeof en.activity> = {
  add: 'పని లేదా ఖర్చు జోడించండి',
  edit: 'నమోదును మార్చండి',
  type: 'పని',
  cost: 'ఖర్చు (₹)',
  quantity: 'పరిమాణం',
  unit: 'కొలత',
  notes: 'గమనిక',
  optional: 'ఉంటే రాయండి',
  lastPicking: 'ఇదే చివరి కోతా?',
  morePickings: 'కాదు, ఇంకా ఉంది',
  noMorePickings: 'అవును, చివరిది',
  completesDoseTask: 'సేవ్ చేస్తే ఎరువు వేసే పని పూర్తయినట్లు నమోదవుతుంది.',
  hoursWithoutFlow: 'మోటారు ధార తెలియదు, కాబట్టి దీన్ని ఒక పూర్తి తడిగా లెక్కిస్తాం.',
  plotReopened: 'మడి మళ్లీ తెరుచుకుంది.',
  closesPlot: 'సేవ్ చేస్తే ఈ మడి ముగుస్తుంది, హెచ్చరికలు ఆగిపోతాయి. క్యాలెండర్‌లో మళ్లీ తెరవవచ్చు.',
  save: 'నమోదును సేవ్ చేయండి',
  delete: 'నమోదును తొలగించండి',
  deleteTitle: 'ఈ నమోదును తొలగించాలా?',
  deleteMessage: 'ఇది మొత్తం లెక్కలో ఉండదు. దీన్ని తిరిగి తేలేరు.',
};
