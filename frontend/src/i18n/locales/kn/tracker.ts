import type { Translation } from '../../translation';
import type * as en from '../en/tracker';

export const inputUnits: Translation<typeof en.inputUnits> = {
  L: 'ಲೀಟರ್',
  kg: 'ಕೆಜಿ',
  g: 'ಗ್ರಾಂ',
  ml: 'ಮಿಲೀ',
  bag: 'ಚೀಲ',
  quintal: 'ಕ್ವಿಂಟಾಲ್',
  hour: 'ಗಂಟೆ',
};

export const inputQuantities: Translation<typeof en.inputQuantities> = {
  L_one: '{{count, number}} ಲೀಟರ್',
  L_other: '{{count, number}} ಲೀಟರ್',
  kg_one: '{{count, number}} ಕೆಜಿ',
  kg_other: '{{count, number}} ಕೆಜಿ',
  g_one: '{{count, number}} ಗ್ರಾಂ',
  g_other: '{{count, number}} ಗ್ರಾಂ',
  ml_one: '{{count, number}} ಮಿಲೀ',
  ml_other: '{{count, number}} ಮಿಲೀ',
  bag_one: '{{count, number}} ಚೀಲ',
  bag_other: '{{count, number}} ಚೀಲ',
  quintal_one: '{{count, number}} ಕ್ವಿಂಟಾಲ್',
  quintal_other: '{{count, number}} ಕ್ವಿಂಟಾಲ್',
  hour_one: '{{count, number}} ಗಂಟೆ',
  hour_other: '{{count, number}} ಗಂಟೆ',
};

export const tracker: Translation<typeof en.tracker> = {
  activities: 'ಕೆಲಸಗಳು',
  summary: 'ಒಟ್ಟು ಲೆಕ್ಕ',
  year: 'ವರ್ಷ',
  allYears: 'ಎಲ್ಲಾ ವರ್ಷ',
  allTypes: 'ಎಲ್ಲಾ ಕೆಲಸ',
  entryCount_one: '{{count, number}} ನಮೂದು',
  entryCount_other: '{{count, number}} ನಮೂದುಗಳು',
  emptyTitle: 'ಇನ್ನೂ ಏನೂ ಬರೆದಿಲ್ಲ',
  emptyMessage: 'ಪ್ರತಿ ಕೆಲಸ ಮತ್ತು ಅದರ ಖರ್ಚು ಬರೆಯಿರಿ. ಯಾವ ಬೆಳೆಗೆ ಎಷ್ಟು ಖರ್ಚಾಯಿತು ಎಂದು ತಿಳಿಯುತ್ತದೆ.',
  noMatches: 'ಅಂತಹ ನಮೂದು ಇಲ್ಲ',
  clearFilters: 'ಎಲ್ಲಾ ನಮೂದು ತೋರಿಸಿ',
  export: 'ಲೆಕ್ಕದ ಫೈಲ್ ಕಳುಹಿಸಿ',
};

export const spending: Translation<typeof en.spending> = {
  total: 'ಒಟ್ಟು ಖರ್ಚು',
  totalInYear: '{{year}}ರ ಒಟ್ಟು ಖರ್ಚು',
  topCrop: 'ಹೆಚ್ಚು ಖರ್ಚು {{crop}} ಬೆಳೆಗೆ: {{share}}',
  groupedBy: 'ಖರ್ಚಿನ ಹಂಚಿಕೆ',
  wholeSeasons: 'ಹಂಗಾಮಿಗೆ ಬೇರೆ ವರ್ಷದಲ್ಲಿ ಮಾಡಿದ ಖರ್ಚೂ ಇದರಲ್ಲಿ ಸೇರಿದೆ.',
  byType: 'ಹಣ ಯಾವುದಕ್ಕೆ ಖರ್ಚಾಯಿತು',
  perAcre: 'ಎಕರೆಗೆ ಖರ್ಚು',
  empty: 'ಇನ್ನೂ ಖರ್ಚು ಇಲ್ಲ',
};

export const activity: Translation<typeof en.activity> = {
  add: 'ಕೆಲಸ ಅಥವಾ ಖರ್ಚು ಸೇರಿಸಿ',
  edit: 'ನಮೂದು ಬದಲಿಸಿ',
  type: 'ಕೆಲಸ',
  cost: 'ಖರ್ಚು (₹)',
  quantity: 'ಪ್ರಮಾಣ',
  unit: 'ಅಳತೆ',
  notes: 'ಟಿಪ್ಪಣಿ',
  optional: 'ಕಡ್ಡಾಯವಲ್ಲ',
  lastPicking: 'ಇದು ಕೊನೆಯ ಕೊಯ್ಲೇ?',
  morePickings: 'ಇಲ್ಲ, ಇನ್ನೂ ಇದೆ',
  noMorePickings: 'ಹೌದು, ಕೊನೆಯದು',
  closesPlot: 'ಉಳಿಸಿದರೆ ಈ ತಾಕು ಮುಚ್ಚುತ್ತದೆ, ಸೂಚನೆಗಳು ನಿಲ್ಲುತ್ತವೆ. ಕ್ಯಾಲೆಂಡರ್‌ನಲ್ಲಿ ಮತ್ತೆ ತೆರೆಯಬಹುದು.',
  save: 'ನಮೂದು ಉಳಿಸಿ',
  delete: 'ನಮೂದು ಅಳಿಸಿ',
  deleteTitle: 'ಈ ನಮೂದು ಅಳಿಸಬೇಕೇ?',
  deleteMessage: 'ಇದು ಒಟ್ಟು ಲೆಕ್ಕದಲ್ಲಿ ಸೇರುವುದಿಲ್ಲ. ಇದನ್ನು ಮರಳಿ ಪಡೆಯಲಾಗದು.',
};
