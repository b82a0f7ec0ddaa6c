import type { Translation } from '../../translation';
import type * as en from '../en/tracker';

export const inputUnits: Translation<typeof en.inputUnits> = {
  L: 'લિટર',
  kg: 'કિલો',
  g: 'ગ્રામ',
  ml: 'મિલી',
  bag: 'થેલી',
  quintal: 'ક્વિન્ટલ',
  hour: 'કલાક',
};

export const inputQuantities: Translation<typeof en.inputQuantities> = {
  L_one: '{{count, number}} લિટર',
  L_other: '{{count, number}} લિટર',
  kg_one: '{{count, number}} કિલો',
  kg_other: '{{count, number}} કિલો',
  g_one: '{{count, number}} ગ્રામ',
  g_other: '{{count, number}} ગ્રામ',
  ml_one: '{{count, number}} મિલી',
  ml_other: '{{count, number}} મિલી',
  bag_one: '{{count, number}} થેલી',
  bag_other: '{{count, number}} થેલી',
  quintal_one: '{{count, number}} ક્વિન્ટલ',
  quintal_other: '{{count, number}} ક્વિન્ટલ',
  hour_one: '{{count, number}} કલાક',
  hour_other: '{{count, number}} કલાક',
};

export const tracker: Translation<typeof en.tracker> = {
  activities: 'કામ',
  summary: 'કુલ હિસાબ',
  year: 'વર્ષ',
  allYears: 'બધાં વર્ષ',
  allTypes: 'બધાં કામ',
  entryCount_one: '{{count, number}} નોંધ',
  entryCount_other: '{{count, number}} નોંધ',
  emptyTitle: 'હજી કંઈ લખ્યું નથી',
  emptyMessage: 'દરેક કામ અને તેનો ખર્ચ લખો. કયા પાકમાં કેટલો ખર્ચ થયો તે ખબર પડશે.',
  noMatches: 'આવી કોઈ નોંધ નથી',
  clearFilters: 'બધી નોંધ બતાવો',
  export: 'હિસાબની ફાઇલ મોકલો',
};

export const spending: Translation<typeof en.spending> = {
  total: 'કુલ ખર્ચ',
  totalInYear: '{{year}}માં કુલ ખર્ચ',
  topCrop: 'સૌથી વધુ ખર્ચ {{crop}} પર: {{share}}',
  groupedBy: 'ખર્ચની વહેંચણી',
  wholeSeasons: 'દરેક સીઝનનો પૂરો ખર્ચ દેખાય છે, ભલે થોડો ખર્ચ બીજા કોઈ વર્ષે થયો હોય.',
  byType: 'પૈસા ક્યાં વપરાયા',
  perAcre: 'એકર દીઠ ખર્ચ',
  empty: 'હજી કોઈ ખર્ચ નથી',
};

export const activity: Translation<typeof en.activity> = {
  add: 'કામ કે ખર્ચ ઉમેરો',
  edit: 'નોંધ બદલો',
  type: 'કામ',
  cost: 'ખર્ચ (₹)',
  quantity: 'જથ્થો',
  unit: 'એકમ',
  notes: 'વિગત',
  optional: 'મરજિયાત',
  lastPicking: 'શું આ છેલ્લી વીણી છે?',
  morePickings: 'ના, હજી બાકી છે',
  noMorePickings: 'હા, છેલ્લી છે',
  completesDoseTask: 'સેવ કરવાથી ખાતરનું બાકી કામ થઈ ગયું ગણાશે.',
  hoursWithoutFlow: 'પંપનો પ્રવાહ ખબર નથી, તેથી આ એક પૂરું પિયત ગણાશે.',
  plotReopened: 'પ્લોટ ફરી ચાલુ થયો.',
  closesPlot: 'સેવ કરવાથી આ પ્લોટ બંધ થશે અને તેની સૂચનાઓ અટકશે. કેલેન્ડરમાં તેને ફરી ચાલુ કરી શકશો.',
  save: 'નોંધ સેવ કરો',
  delete: 'નોંધ કાઢી નાખો',
  deleteTitle: 'આ નોંધ કાઢી નાખવી છે?',
  deleteMessage: 'તે કુલ હિસાબમાં નહીં ગણાય. તેને પાછી લાવી શકાશે નહીં.',
};
