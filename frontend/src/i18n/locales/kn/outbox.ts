import type { Translation } from '../../translation';
import type * as en from '../en/outbox';

export const outbox: Translation<typeof en.outbox> = {
  title: 'ಕಳುಹಿಸಬೇಕಾದ ಬದಲಾವಣೆ',
  explanation: 'ಇವು ನಿಮ್ಮ ಫೋನ್‌ನಲ್ಲಿ ಸುರಕ್ಷಿತವಾಗಿವೆ. ಸಿಗ್ನಲ್ ಬಂದಾಗ ತಾವಾಗಿಯೇ ಹೋಗುತ್ತವೆ.',
  emptyTitle: 'ಎಲ್ಲವನ್ನೂ ಕಳುಹಿಸಲಾಗಿದೆ',
  emptyMessage: 'ಸಿಗ್ನಲ್ ಇಲ್ಲದಾಗ ಸೇವ್ ಮಾಡಿದವು ಇಲ್ಲಿ ಇರುತ್ತವೆ.',
  sendNow: 'ಈಗ ಕಳುಹಿಸಿ',
  correct: 'ಸರಿಪಡಿಸಿ',
  discard: 'ಬಿಟ್ಟುಬಿಡಿ',
  discardTitle: 'ಈ ಬದಲಾವಣೆಯನ್ನು ಬಿಡಬೇಕೇ?',
  discardMessage: 'ಇದು ಫೋನ್‌ನಿಂದ ಅಳಿಸಿಹೋಗುತ್ತದೆ, ಕಳುಹಿಸಲಾಗುವುದಿಲ್ಲ.',
  deletion: 'ಅಳಿಸಬೇಕು',
  photo: 'ಪ್ರಶ್ನೆಯ ಫೋಟೋ',
  entities: {
    users: 'ನಿಮ್ಮ ವಿವರ',
    farms: 'ಹೊಲ',
    plots: 'ಬೆಳೆ ತಾಕು',
    tasks: 'ಕ್ಯಾಲೆಂಡರ್ ಕೆಲಸ',
    activities: 'ಕೆಲಸ ಅಥವಾ ಖರ್ಚು',
    alerts: 'ಸೂಚನೆ',
    questions: 'ಪ್ರಶ್ನೆ',
    messages: 'ಸಂದೇಶ',
  },
};
