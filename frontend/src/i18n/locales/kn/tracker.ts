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
  entryCount_one: '{{count, number}} ದಾಖಲೆ',
  entryCount_other: '{{count, number}} ದಾಖಲೆಗಳು',
  emptyTitle: 'ಇನ್ನೂ ಏನೂ ಬರೆದಿಲ್ಲ',
  emptyMessage: 'ಪ್ರತಿ ಕೆಲಸ ಮತ್ತು ಅದರ ಖರ್ಚು ಬರೆಯಿರಿ. ಯಾವ ಬೆಳೆಗೆ ಎಷ್ಟು ಖರ್ಚಾಯಿತು ಎಂದು ತಿಳಿಯುತ್ತದೆ.',
  noMatches: 'ಅಂತಹ ದಾಖಲೆ ಇಲ್ಲ',
  clearFilters: 'ಎಲ್ಲಾ ದಾಖಲೆ ತೋರಿಸಿ',
  export: 'ಲೆಕ್ಕದ ಫೈಲ್ ಕಳುಹಿಸಿ',
};

export const spending: Translation<typeof en.spending> = {
  total: 'ಒಟ್ಟು ಖರ್ಚು',
  totalInYear: '{{year}}ರ ಒಟ್ಟು ಖರ್ಚು',
  topCrop: 'ಹೆಚ್ಚು ಖರ್ಚು {{crop}} ಬೆಳೆಗೆ: {{share}}',
  groupedBy: 'ಖರ್ಚಿನ ಹಂಚಿಕೆ',
  wholeSeasons: 'ಸ್ವಲ್ಪ ಖರ್ಚು ಬೇರೆ ವರ್ಷದಲ್ಲಿ ಆಗಿದ್ದರೂ, ಪ್ರತಿ ಹಂಗಾಮಿನ ಪೂರ್ತಿ ಖರ್ಚು ಕಾಣುತ್ತದೆ.',
  byType: 'ಹಣ ಯಾವುದಕ್ಕೆ ಖರ್ಚಾಯಿತು',
  perAcre: 'ಎಕರೆಗೆ ಖರ್ಚು',
  empty: 'ಇನ್ನೂ ಖರ್ಚು ಇಲ್ಲ',
};

export const activity: Translation<typeof en.activity> = {
  add: 'ಕೆಲಸ ಅಥವಾ ಖರ್ಚು ಸೇರಿಸಿ',
  edit: 'ದಾಖಲೆ ಬದಲಿಸಿ',
  type: 'ಕೆಲಸ',
  cost: 'ಖರ್ಚು (₹)',
  quantity: 'ಪ್ರಮಾಣ',
  unit: 'ಅಳತೆ',
  notes: 'ಟಿಪ್ಪಣಿ',
  optional: 'ಕಡ್ಡಾಯವಲ್ಲ',
  lastPicking: 'ಇದು ಕೊನೆಯ ಕೊಯ್ಲೇ?',
  morePickings: 'ಇಲ್ಲ, ಇನ್ನೂ ಇದೆ',
  noMorePickings: 'ಹೌದು, ಕೊನೆಯದು',
  completesDoseTask: 'ಸೇವ್ ಮಾಡಿದರೆ ಗೊಬ್ಬರದ ಬಾಕಿ ಕೆಲಸ ಮುಗಿದಿದೆ ಎಂದು ದಾಖಲಾಗುತ್ತದೆ.',
  hoursWithoutFlow: 'ಪಂಪ್ ಹರಿವು ಗೊತ್ತಿಲ್ಲ, ಹಾಗಾಗಿ ಇದನ್ನು ಒಂದು ಪೂರ್ಣ ನೀರಾವರಿ ಎಂದು ಲೆಕ್ಕಿಸುತ್ತೇವೆ.',
  plotReopened: 'ತಾಕು ಮತ್ತೆ ತೆರೆದಿದೆ.',
  closesPlot: 'ಸೇವ್ ಮಾಡಿದರೆ ಈ ತಾಕು ಮುಚ್ಚುತ್ತದೆ, ಸೂಚನೆಗಳು ನಿಲ್ಲುತ್ತವೆ. ಕ್ಯಾಲೆಂಡರ್‌ನಲ್ಲಿ ಮತ್ತೆ ತೆರೆಯಬಹುದು.',
  save: 'ದಾಖಲೆ ಸೇವ್ ಮಾಡಿ',
  delete: 'ದಾಖಲೆ ಅಳಿಸಿ',
  deleteTitle: 'ಈ ದಾಖಲೆ ಅಳಿಸಬೇಕೇ?',
  deleteMessage: 'ಇದು ಒಟ್ಟು ಲೆಕ್ಕದಲ್ಲಿ ಸೇರುವುದಿಲ್ಲ. ಇದನ್ನು ಮರಳಿ ಪಡೆಯಲಾಗದು.',
};
