import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const taskCategories: Translation<typeof en.taskCategories> = {
  sowing: 'बुवाई',
  intercultural: 'निराई-गुड़ाई',
  nutrient: 'खाद',
  irrigation: 'सिंचाई',
  disease: 'रोग',
  pest: 'कीट',
  harvest: 'कटाई',
};

export const calendar: Translation<typeof en.calendar> = {
  choosePlot: 'प्लॉट चुनें',
  allPlots: 'सभी प्लॉट',
  cropDay: 'दिन {{day}} / {{total}}',
  sownOn: 'बुवाई {{date}}',
  sownOn_future: 'बुवाई {{date}} को होगी',
  transplantedOn: 'रोपाई {{date}}',
  transplantedOn_future: 'रोपाई {{date}} को होगी',
  nextStage_one: '{{count, number}} दिन बाद {{stage}}',
  nextStage_other: '{{count, number}} दिन बाद {{stage}}',
  stages: 'फसल की अवस्थाएँ',
  pastCalendarMessage: 'इस फसल का कैलेंडर पूरा हुआ। क्या कटाई हो गई?',
  overdue: 'छूटे हुए काम',
  thisWeek: 'इस हफ़्ते',
  nextWeek: 'अगले हफ़्ते',
  inWeeks_one: '{{count, number}} हफ़्ते बाद',
  inWeeks_other: '{{count, number}} हफ़्ते बाद',
  emptyWeek: 'इस हफ़्ते और कोई काम नहीं है।',
  earlierInStage: 'इस अवस्था के पिछले काम',
  earlierStages: 'पिछली अवस्थाएँ',
  laterStages: 'आगे की अवस्थाएँ',
  taskCount_one: '{{count, number}} काम',
  taskCount_other: '{{count, number}} काम',
};

export const todayTasks: Translation<typeof en.todayTasks> = {
  title: 'आज के काम',
  remaining_one: '{{count, number}} बाकी',
  remaining_other: '{{count, number}} बाकी',
  empty: 'आज कोई काम नहीं है',
  openCalendar: 'आगे के काम देखें',
  more: 'और काम',
};

export const task: Translation<typeof en.task> = {
  title: 'काम',
  own: 'आपका काम',
  daysLate_one: '{{count, number}} दिन की देरी',
  daysLate_other: '{{count, number}} दिन की देरी',
  markNotDone: 'अभी नहीं हुआ',
  logActivity: 'हिसाब में लिखें',
  dose: 'इस प्लॉट के लिए मात्रा',
  noDose: 'इस अवस्था में इस प्लॉट को खाद नहीं चाहिए।',
  guidance: 'कैसे करें',
  noGuidance: 'इस काम की जानकारी अभी नहीं है।',
  add: 'अपना काम जोड़ें',
  edit: 'काम बदलें',
  titleLabel: 'क्या करना है?',
  titleHint: 'जैसे: ड्रिप का फ़िल्टर साफ़ करना',
  save: 'काम सेव करें',
  delete: 'काम हटाएँ',
  deleteTitle: 'यह काम हटाएँ?',
};
