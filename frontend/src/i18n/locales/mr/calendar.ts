import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const taskCategories: Translation<typeof en.taskCategories> = {
  sowing: 'पेरणी',
  intercultural: 'आंतरमशागत',
  nutrient: 'खत',
  irrigation: 'सिंचन',
  disease: 'रोग',
  pest: 'कीड',
  harvest: 'काढणी',
};

export const calendar: Translation<typeof en.calendar> = {
  choosePlot: 'प्लॉट निवडा',
  allPlots: 'सर्व प्लॉट',
  cropDay: 'दिवस {{day}} / {{total}}',
  sownOn: 'पेरणी {{date}}',
  sownOn_future: 'पेरणी {{date}} रोजी होईल',
  transplantedOn: 'लागवड {{date}}',
  transplantedOn_future: 'लागवड {{date}} रोजी होईल',
  nextStage_one: '{{count, number}} दिवसाने {{stage}}',
  nextStage_other: '{{count, number}} दिवसांनी {{stage}}',
  stages: 'पिकाच्या अवस्था',
  pastCalendarMessage: 'या पिकाची दिनदर्शिका संपली. काढणी झाली का?',
  overdue: 'राहिलेली कामे',
  thisWeek: 'या आठवड्यात',
  nextWeek: 'पुढच्या आठवड्यात',
  inWeeks_one: '{{count, number}} आठवड्याने',
  inWeeks_other: '{{count, number}} आठवड्यांनी',
  emptyWeek: 'या आठवड्यात आणखी काम नाही.',
  earlierInStage: 'या अवस्थेतील आधीची कामे',
  earlierStages: 'आधीच्या अवस्था',
  laterStages: 'पुढच्या अवस्था',
  taskCount_one: '{{count, number}} काम',
  taskCount_other: '{{count, number}} कामे',
};

export const todayTasks: Translation<typeof en.todayTasks> = {
  title: 'आजची कामे',
  remaining_one: '{{count, number}} बाकी',
  remaining_other: '{{count, number}} बाकी',
  empty: 'आज काही काम नाही',
  openCalendar: 'पुढची कामे पाहा',
  more: 'आणखी कामे',
};

export const task: Translation<typeof en.task> = {
  title: 'काम',
  own: 'तुमचे काम',
  daysLate_one: '{{count, number}} दिवस उशीर',
  daysLate_other: '{{count, number}} दिवस उशीर',
  markNotDone: 'अजून झाले नाही',
  logActivity: 'नोंदवहीत लिहा',
  dose: 'या प्लॉटसाठी मात्रा',
  noDose: 'या अवस्थेत या प्लॉटला खताची गरज नाही.',
  guidance: 'कसे करावे',
  noGuidance: 'या कामाची माहिती अजून नाही.',
  add: 'स्वतःचे काम जोडा',
  edit: 'काम बदला',
  titleLabel: 'काय करायचे आहे?',
  titleHint: 'उदा. ठिबकचा फिल्टर साफ करणे',
  save: 'काम सेव्ह करा',
  delete: 'काम हटवा',
  deleteTitle: 'हे काम हटवायचे?',
};
