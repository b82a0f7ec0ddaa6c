import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const taskCategories: Translation<typeof en.taskCategories> = {
  sowing: 'ಬಿತ್ತನೆ',
  intercultural: 'ಅಂತರ ಬೇಸಾಯ',
  nutrient: 'ಗೊಬ್ಬರ',
  irrigation: 'ನೀರಾವರಿ',
  disease: 'ರೋಗ',
  pest: 'ಕೀಟ',
  harvest: 'ಕೊಯ್ಲು',
};

export const calendar: Translation<typeof en.calendar> = {
  choosePlot: 'ತಾಕು ಆರಿಸಿ',
  allPlots: 'ಎಲ್ಲಾ ತಾಕುಗಳು',
  cropDay: 'ದಿನ {{day}} / {{total}}',
  sownOn: 'ಬಿತ್ತನೆ {{date}}',
  sownOn_future: 'ಬಿತ್ತನೆ {{date}}',
  transplantedOn: 'ನಾಟಿ {{date}}',
  transplantedOn_future: 'ನಾಟಿ {{date}}',
  nextStage_one: '{{count, number}} ದಿನದಲ್ಲಿ {{stage}}',
  nextStage_other: '{{count, number}} ದಿನಗಳಲ್ಲಿ {{stage}}',
  stages: 'ಬೆಳೆಯ ಹಂತಗಳು',
  pastCalendarMessage: 'ಈ ಬೆಳೆಯ ಕ್ಯಾಲೆಂಡರ್ ಮುಗಿದಿದೆ. ಕೊಯ್ಲು ಆಯಿತೇ?',
  overdue: 'ತಡವಾದ ಕೆಲಸಗಳು',
  thisWeek: 'ಈ ವಾರ',
  nextWeek: 'ಮುಂದಿನ ವಾರ',
  inWeeks_one: '{{count, number}} ವಾರದ ನಂತರ',
  inWeeks_other: '{{count, number}} ವಾರಗಳ ನಂತರ',
  emptyWeek: 'ಈ ವಾರ ಬೇರೆ ಕೆಲಸಗಳಿಲ್ಲ.',
  earlierInStage: 'ಈ ಹಂತದ ಹಿಂದಿನ ಕೆಲಸಗಳು',
  earlierStages: 'ಹಿಂದಿನ ಹಂತಗಳು',
  laterStages: 'ಮುಂದಿನ ಹಂತಗಳು',
  taskCount_one: '{{count, number}} ಕೆಲಸ',
  taskCount_other: '{{count, number}} ಕೆಲಸಗಳು',
};

export const todayTasks: Translation<typeof en.todayTasks> = {
  title: 'ಇಂದಿನ ಕೆಲಸಗಳು',
  remaining_one: '{{count, number}} ಬಾಕಿ',
  remaining_other: '{{count, number}} ಬಾಕಿ',
  empty: 'ಇಂದು ಕೆಲಸಗಳಿಲ್ಲ',
  openCalendar: 'ಮುಂದಿನ ಕೆಲಸಗಳನ್ನು ನೋಡಿ',
  more: 'ಇನ್ನಷ್ಟು ಕೆಲಸಗಳು',
};

export const task: Translation<typeof en.task> = {
  title: 'ಕೆಲಸ',
  own: 'ನಿಮ್ಮ ಕೆಲಸ',
  daysLate_one: '{{count, number}} ದಿನ ತಡ',
  daysLate_other: '{{count, number}} ದಿನ ತಡ',
  markNotDone: 'ಇನ್ನೂ ಮುಗಿದಿಲ್ಲ',
  logActivity: 'ಲೆಕ್ಕದಲ್ಲಿ ಬರೆಯಿರಿ',
  dose: 'ಈ ತಾಕಿಗೆ ಪ್ರಮಾಣ',
  noDose: 'ಈ ಹಂತದಲ್ಲಿ ಈ ತಾಕಿಗೆ ಗೊಬ್ಬರ ಬೇಕಿಲ್ಲ.',
  guidance: 'ಹೇಗೆ ಮಾಡಬೇಕು',
  noGuidance: 'ಈ ಕೆಲಸಕ್ಕೆ ಇನ್ನೂ ಮಾಹಿತಿ ಇಲ್ಲ.',
  add: 'ಸ್ವಂತ ಕೆಲಸ ಸೇರಿಸಿ',
  edit: 'ಕೆಲಸ ಬದಲಿಸಿ',
  titleLabel: 'ಏನು ಮಾಡಬೇಕು?',
  titleHint: 'ಉದಾ: ಹನಿ ನೀರಾವರಿ ಫಿಲ್ಟರ್ ತೊಳೆಯುವುದು',
  save: 'ಕೆಲಸ ಸೇವ್ ಮಾಡಿ',
  delete: 'ಕೆಲಸ ಅಳಿಸಿ',
  deleteTitle: 'ಈ ಕೆಲಸ ಅಳಿಸಬೇಕೇ?',
};
