import type { Translation } from '../../translation';
import type * as en from '../en/questions';

export const questions: Translation<typeof en.questions> = {
  heroTitle: 'ಬೆಳೆಯ ಬಗ್ಗೆ ಚಿಂತೆಯೇ?',
  heroMessage: 'ತಜ್ಞರಿಗೆ ಫೋಟೋ ಕಳುಹಿಸಿ.',
  ask: 'ತಜ್ಞರನ್ನು ಕೇಳಿ',
  listTitle: 'ನಿಮ್ಮ ಪ್ರಶ್ನೆಗಳು',
  openCount: '{{openCount}} ಬಾಕಿ, ಮಿತಿ {{limit}}',
  steps: {
    title: 'ಇದು ಹೇಗೆ ಕೆಲಸ ಮಾಡುತ್ತದೆ',
    photo: {
      title: 'ಫೋಟೋ ತೆಗೆಯಿರಿ',
      detail: 'ರೋಗದ ಎಲೆ ಅಥವಾ ಕೀಟವನ್ನು ಹತ್ತಿರದಿಂದ ತೋರಿಸಿ.',
    },
    write: {
      title: 'ಕಂಡದ್ದನ್ನು ಬರೆಯಿರಿ',
      detail: 'ನಿಮ್ಮ ಭಾಷೆಯಲ್ಲೇ ಬರೆಯಿರಿ.',
    },
    answer: {
      title: 'ಉತ್ತರ ಪಡೆಯಿರಿ',
      detail: 'ತಜ್ಞರು ಉತ್ತರಿಸಿದಾಗ ತಿಳಿಸುತ್ತೇವೆ.',
    },
  },
  states: {
    open: 'ಉತ್ತರ ಬರಬೇಕಿದೆ',
    claimed: 'ತಜ್ಞರು ನೋಡುತ್ತಿದ್ದಾರೆ',
    answered: 'ಉತ್ತರ ಬಂದಿದೆ',
    closed: 'ಮುಗಿದಿದೆ',
  },
  form: {
    plot: 'ಯಾವ ತಾಕಿನ ಬಗ್ಗೆ?',
    otherCrop: 'ಬೇರೆ ಬೆಳೆ',
    text: 'ನಿಮ್ಮ ಪ್ರಶ್ನೆ',
    textPlaceholder: 'ಏನು ಕಾಣುತ್ತಿದೆ, ಯಾವಾಗಿನಿಂದ?',
    privacy:
      'ತಜ್ಞರಿಗೆ ನಿಮ್ಮ ಹೆಸರು, ಜಿಲ್ಲೆ ಮತ್ತು ಆರಿಸಿದ ತಾಕಿನ ಕೆಲಸ, ಸೂಚನೆಗಳು, ಸೆನ್ಸರ್ ರೀಡಿಂಗ್ ಕಾಣುತ್ತವೆ. ನಿಮ್ಮ ಮೊಬೈಲ್ ಸಂಖ್ಯೆ ಕಾಣುವುದಿಲ್ಲ.',
    submit: 'ಪ್ರಶ್ನೆ ಕಳುಹಿಸಿ',
    showOpenQuestions: 'ಬಾಕಿ ಪ್ರಶ್ನೆಗಳನ್ನು ನೋಡಿ',
  },
  photos: {
    label: 'ಫೋಟೋಗಳು (ಗರಿಷ್ಠ {{limit}})',
    camera: 'ಕ್ಯಾಮೆರಾ',
    gallery: 'ಗ್ಯಾಲರಿ',
    cameraDenied: 'ಕ್ಯಾಮೆರಾಗೆ ಅನುಮತಿ ಇಲ್ಲ. ಗ್ಯಾಲರಿಯಿಂದ ಫೋಟೋ ಆರಿಸಿ.',
    addFailed: 'ಈ ಫೋಟೋ ಸೇರಿಸಲು ಆಗಲಿಲ್ಲ. ಬೇರೆಯದನ್ನು ಆರಿಸಿ.',
    name: 'ಫೋಟೋ {{number}}',
    remove: 'ಫೋಟೋ {{number}} ಅಳಿಸಿ',
    zoomIn: 'ದೊಡ್ಡದು ಮಾಡಿ',
    zoomOut: 'ಚಿಕ್ಕದು ಮಾಡಿ',
  },
  thread: {
    title: 'ಪ್ರಶ್ನೆ',
    you: 'ನೀವು',
    message: 'ಸಂದೇಶ ಬರೆಯಿರಿ',
    send: 'ಕಳುಹಿಸಿ',
    close: 'ಪ್ರಶ್ನೆ ಮುಗಿಸಿ',
    closeTitle: 'ಈ ಪ್ರಶ್ನೆಯನ್ನು ಮುಗಿಸಬೇಕೇ?',
    closeMessage: 'ನೀವು ಓದಬಹುದು, ಆದರೆ ಯಾರೂ ಹೊಸ ಸಂದೇಶ ಕಳುಹಿಸಲು ಆಗುವುದಿಲ್ಲ.',
    confirmClose: 'ಹೌದು, ಮುಗಿಸಿ',
    queued: 'ನಿಮ್ಮ ಫೋನ್‌ನಲ್ಲಿ ಸೇವ್ ಆಗಿದೆ. ಸಿಗ್ನಲ್ ಬಂದ ಕೂಡಲೇ ಕಳುಹಿಸುತ್ತೇವೆ.',
  },
};
