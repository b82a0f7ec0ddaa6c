import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const taskCategories: Translation<typeof en.taskCategories> = {
  sowing: 'વાવણી',
  intercultural: 'આંતરખેડ',
  nutrient: 'ખાતર',
  irrigation: 'પિયત',
  disease: 'રોગ',
  pest: 'જીવાત',
  harvest: 'કાપણી',
};

export const calendar: Translation<typeof en.calendar> = {
  choosePlot: 'પ્લોટ પસંદ કરો',
  allPlots: 'બધા પ્લોટ',
  cropDay: 'દિવસ {{day}} / {{total}}',
  sownOn: 'વાવણી {{date}}',
  sownOn_future: 'વાવણી {{date}}ના રોજ થશે',
  transplantedOn: 'રોપણી {{date}}',
  transplantedOn_future: 'રોપણી {{date}}ના રોજ થશે',
  nextStage_one: '{{count, number}} દિવસ પછી {{stage}}',
  nextStage_other: '{{count, number}} દિવસ પછી {{stage}}',
  stages: 'પાકની અવસ્થાઓ',
  pastCalendarMessage: 'આ પાકનું કેલેન્ડર પૂરું થયું. કાપણી થઈ ગઈ?',
  overdue: 'રહી ગયેલાં કામ',
  thisWeek: 'આ અઠવાડિયે',
  nextWeek: 'આવતા અઠવાડિયે',
  inWeeks_one: '{{count, number}} અઠવાડિયા પછી',
  inWeeks_other: '{{count, number}} અઠવાડિયાં પછી',
  emptyWeek: 'આ અઠવાડિયે બીજું કોઈ કામ નથી.',
  earlierInStage: 'આ અવસ્થાનાં અગાઉનાં કામ',
  earlierStages: 'અગાઉની અવસ્થાઓ',
  laterStages: 'હવે પછીની અવસ્થાઓ',
  taskCount_one: '{{count, number}} કામ',
  taskCount_other: '{{count, number}} કામ',
};

export const todayTasks: Translation<typeof en.todayTasks> = {
  title: 'આજનાં કામ',
  remaining_one: '{{count, number}} બાકી',
  remaining_other: '{{count, number}} બાકી',
  empty: 'આજે કોઈ કામ નથી',
  openCalendar: 'હવે પછીનાં કામ જુઓ',
  more: 'વધુ કામ',
};

export const task: Translation<typeof en.task> = {
  title: 'કામ',
  own: 'તમારું કામ',
  daysLate_one: '{{count, number}} દિવસ મોડું',
  daysLate_other: '{{count, number}} દિવસ મોડું',
  markNotDone: 'હજી થયું નથી',
  logActivity: 'હિસાબમાં લખો',
  dose: 'આ પ્લોટ માટે માત્રા',
  noDose: 'આ અવસ્થામાં આ પ્લોટને ખાતરની જરૂર નથી.',
  guidance: 'કેવી રીતે કરવું',
  noGuidance: 'આ કામની માહિતી હજી નથી.',
  add: 'પોતાનું કામ ઉમેરો',
  edit: 'કામ બદલો',
  titleLabel: 'શું કરવાનું છે?',
  titleHint: 'જેમ કે: ટપકનું ફિલ્ટર સાફ કરવું',
  save: 'કામ સેવ કરો',
  delete: 'કામ કાઢી નાખો',
  deleteTitle: 'આ કામ કાઢી નાખવું છે?',
};
