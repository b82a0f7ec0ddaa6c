import type { Translation } from '../../translation';
import type * as en from '../en/plots';

export const plots: Translation<typeof en.plots> = {
  add: 'પાકનો પ્લોટ ઉમેરો',
  edit: 'પ્લોટમાં ફેરફાર',
  save: 'પ્લોટ સેવ કરો',
  added: 'પ્લોટ સેવ થયો. તેનું કેલેન્ડર તૈયાર છે.',
  sowingDate: 'વાવણીની તારીખ',
  transplantingDate: 'રોપણીની તારીખ',
  largerThanFarm: 'આ આખા ખેતર ({{area}}) કરતાં વધારે છે. એક વાર તપાસો.',
  irrigationMethod: 'પિયતની રીત',
  soil: 'જમીન',
  lastWatering: 'છેલ્લું પિયત કે સારો વરસાદ',
  atSowing: 'વાવેતર વખતે',
  anotherDay: 'અથવા બીજો કોઈ દિવસ',
  optionalDetails: 'ઇચ્છો તો વધુ વિગત આપો',
  name: 'પ્લોટનું નામ',
  pumpFlowHint: 'લિટર પ્રતિ મિનિટમાં. તેનાથી પંપ કેટલો સમય ચલાવવો તે ખબર પડે છે.',
  hasProbe: 'જમીનનું સેન્સર આ પ્લોટમાં છે',
  hasProbeHint: 'નહીં તો પાણીની સલાહ આગાહી પરથી મળશે.',
  hasSoilCard: 'મારી પાસે સોઇલ હેલ્થ કાર્ડ છે',
  hasSoilCardHint: 'ખાતરની માત્રા તમારી જમીન મુજબ રહેશે.',
  nutrients: {
    nitrogen: 'નાઇટ્રોજન (N)',
    phosphorus: 'ફોસ્ફરસ (P)',
    potassium: 'પોટાશ (K)',
  },
  ratings: {
    low: 'ઓછું',
    medium: 'મધ્યમ',
    high: 'વધુ',
  },
  notSown: 'પાક હજી વાવ્યો નથી',
  irrigationHint: 'પાણી ક્યારે અને કેટલું આપવું',
  calendarHint: 'દર અઠવાડિયાનાં કામ',
  trackerHint: 'કરેલાં કામ અને ખર્ચ',
  delete: 'પ્લોટ કાઢી નાખો',
};

export const deletion: Translation<typeof en.deletion> = {
  title: '“{{name}}” કાઢી નાખવું છે?',
  message: 'આ પાછું મળશે નહીં.',
  contents: 'તેની સાથે આ પણ જશે:',
  done: '“{{name}}” કાઢી નાખ્યું.',
  plots_one: '{{count, number}} પ્લોટ',
  plots_other: '{{count, number}} પ્લોટ',
  tasks_one: 'કેલેન્ડરનું {{count, number}} કામ',
  tasks_other: 'કેલેન્ડરનાં {{count, number}} કામ',
  activities_one: 'કામ કે ખર્ચની {{count, number}} નોંધ',
  activities_other: 'કામ અને ખર્ચની {{count, number}} નોંધ',
  alerts_one: '{{count, number}} સૂચના',
  alerts_other: '{{count, number}} સૂચનાઓ',
};
