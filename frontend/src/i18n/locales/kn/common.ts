import type { Translation } from '../../translation';
import type * as en from '../en/common';

export const common: Translation<typeof en.common> = {
  appName: 'ಋತುಮಿತ್ರ',
  back: 'ಹಿಂದೆ',
  close: 'ಮುಚ್ಚಿ',
  cancel: 'ರದ್ದುಮಾಡಿ',
  continue: 'ಮುಂದುವರಿಸಿ',
  save: 'ಸೇವ್ ಮಾಡಿ',
  saved: 'ಸೇವ್ ಆಗಿದೆ',
  edit: 'ಬದಲಿಸಿ',
  delete: 'ಅಳಿಸಿ',
  select: 'ಆರಿಸಿ',
  all: 'ಎಲ್ಲಾ',
  chooseDate: 'ದಿನಾಂಕ ಆರಿಸಿ',
  loading: 'ಸ್ವಲ್ಪ ಕಾಯಿರಿ…',
  loadFailed: 'ಮಾಹಿತಿ ಸಿಗಲಿಲ್ಲ',
  retry: 'ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ',
  discardTitle: 'ಸೇವ್ ಮಾಡದೆ ಹೋಗಬೇಕೇ?',
  discardMessage: 'ನೀವು ಇಲ್ಲಿ ತುಂಬಿದ ವಿವರಗಳು ಅಳಿಸಿಹೋಗುತ್ತವೆ.',
  discard: 'ಬಿಟ್ಟುಬಿಡಿ',
  keepEditing: 'ಇಲ್ಲೇ ಇರಿ',
  done: 'ಮುಗಿದಿದೆ',
  showMore: 'ಇನ್ನಷ್ಟು ತೋರಿಸಿ',
};

export const tabs: Translation<typeof en.tabs> = {
  home: 'ಮುಖಪುಟ',
  weather: 'ಹವಾಮಾನ',
  calendar: 'ಕ್ಯಾಲೆಂಡರ್',
  tracker: 'ಲೆಕ್ಕ',
  advice: 'ಸಲಹೆ',
  settings: 'ಸೆಟ್ಟಿಂಗ್ಸ್',
};

export const time: Translation<typeof en.time> = {
  today: 'ಇಂದು',
  tomorrow: 'ನಾಳೆ',
  yesterday: 'ನಿನ್ನೆ',
  justNow: 'ಈಗಷ್ಟೇ',
  minutesAgo_one: '{{count, number}} ನಿಮಿಷದ ಹಿಂದೆ',
  minutesAgo_other: '{{count, number}} ನಿಮಿಷಗಳ ಹಿಂದೆ',
  hoursAgo_one: '{{count, number}} ಗಂಟೆಯ ಹಿಂದೆ',
  hoursAgo_other: '{{count, number}} ಗಂಟೆಗಳ ಹಿಂದೆ',
  daysAgo_one: '{{count, number}} ದಿನದ ಹಿಂದೆ',
  daysAgo_other: '{{count, number}} ದಿನಗಳ ಹಿಂದೆ',
  now: 'ಈಗ',
};

export const sync: Translation<typeof en.sync> = {
  updated: '{{age}} ಅಪ್‌ಡೇಟ್ ಆಗಿದೆ',
  offline: 'ಇಂಟರ್ನೆಟ್ ಇಲ್ಲ. ಕೊನೆಯ ಅಪ್‌ಡೇಟ್: {{time}}',
  pending: 'ಕಳುಹಿಸಲು ಬಾಕಿ',
  refused: 'ಸ್ವೀಕರಿಸಿಲ್ಲ',
  pendingCount_one: '{{count, number}} ಬದಲಾವಣೆ ಕಳುಹಿಸಲು ಬಾಕಿ ಇದೆ',
  pendingCount_other: '{{count, number}} ಬದಲಾವಣೆಗಳು ಕಳುಹಿಸಲು ಬಾಕಿ ಇವೆ',
  refusedCount_one: '{{count, number}} ಬದಲಾವಣೆಯನ್ನು ಸ್ವೀಕರಿಸಿಲ್ಲ',
  refusedCount_other: '{{count, number}} ಬದಲಾವಣೆಗಳನ್ನು ಸ್ವೀಕರಿಸಿಲ್ಲ',
};
