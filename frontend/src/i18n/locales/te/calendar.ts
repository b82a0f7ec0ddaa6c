import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const taskCategories: Translation<typeof en.taskCategories> = {
  sowing: 'విత్తడం',
  intercultural: 'అంతరకృషి',
  nutrient: 'ఎరువు',
  irrigation: 'నీటి తడి',
  disease: 'తెగులు',
  pest: 'పురుగు',
  harvest: 'కోత',
};

export const calendar: Translation<typeof en.calendar> = {
  choosePlot: 'మడిని ఎంచుకోండి',
  allPlots: 'అన్ని మడులు',
  cropDay: 'రోజు {{day}} / {{total}}',
  sownOn: 'విత్తిన తేదీ {{date}}',
  sownOn_future: 'విత్తే తేదీ {{date}}',
  transplantedOn: 'నాటిన తేదీ {{date}}',
  transplantedOn_future: 'నాటే తేదీ {{date}}',
  nextStage_one: '{{count, number}} రోజులో {{stage}}',
  nextStage_other: '{{count, number}} రోజుల్లో {{stage}}',
  stages: 'పంట దశలు',
  pastCalendarMessage: 'ఈ పంట క్యాలెండర్ ముగిసింది. కోత పూర్తయిందా?',
  overdue: 'ఆలస్యమైన పనులు',
  thisWeek: 'ఈ వారం',
  nextWeek: 'వచ్చే వారం',
  inWeeks_one: '{{count, number}} వారం తర్వాత',
  inWeeks_other: '{{count, number}} వారాల తర్వాత',
  emptyWeek: 'ఈ వారం ఇంక పనులు లేవు.',
  earlierInStage: 'ఈ దశలో గత పనులు',
  earlierStages: 'గత దశలు',
  laterStages: 'రాబోయే దశలు',
  taskCount_one: '{{count, number}} పని',
  taskCount_other: '{{count, number}} పనులు',
};

export const todayTasks: Translation<typeof en.todayTasks> = {
  title: 'ఈరోజు పనులు',
  remaining_one: '{{count, number}} మిగిలింది',
  remaining_other: '{{count, number}} మిగిలాయి',
  empty: 'ఈరోజు పనులు లేవు',
  openCalendar: 'రాబోయే పనులు చూడండి',
  more: 'మరిన్ని పనులు',
};

export const task: Translation<typeof en.task> = {
  title: 'పని',
  own: 'మీ పని',
  daysLate_one: '{{count, number}} రోజు ఆలస్యం',
  daysLate_other: '{{count, number}} రోజులు ఆలస్యం',
  markNotDone: 'ఇంకా కాలేదు',
  logActivity: 'ఖర్చుల్లో రాయండి',
  dose: 'ఈ మడికి మోతాదు',
  noDose: 'ఈ దశలో ఈ మడికి ఎరువు అవసరం లేదు.',
  guidance: 'ఎలా చేయాలి',
  noGuidance: 'ఈ పని వివరాలు ఇంకా లేవు.',
  add: 'సొంత పని జోడించండి',
  edit: 'పనిని మార్చండి',
  titleLabel: 'ఏం చేయాలి?',
  titleHint: 'ఉదా: డ్రిప్ ఫిల్టర్ శుభ్రం చేయడం',
  save: 'పనిని సేవ్ చేయండి',
  delete: 'పనిని తొలగించండి',
  deleteTitle: 'ఈ పనిని తొలగించాలా?',
};
