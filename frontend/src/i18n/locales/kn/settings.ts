import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  notifications: 'ಇವುಗಳ ನೋಟಿಫಿಕೇಶನ್ ಕಳುಹಿಸಿ',
  notificationsHint: 'ಪಟ್ಟಿಯಲ್ಲಿ ಎಲ್ಲಾ ಸೂಚನೆಗಳು ಯಾವಾಗಲೂ ಕಾಣಿಸುತ್ತವೆ.',
  callCare: 'ಸಹಾಯಕ್ಕಾಗಿ ಕರೆ ಮಾಡಿ',
  account: 'ಖಾತೆ',
  about: 'ಆ್ಯಪ್ ಬಗ್ಗೆ',
  version: 'ಆವೃತ್ತಿ {{version}}',
  signOut: 'ಲಾಗ್ ಔಟ್',
  signOutTitle: 'ಈ ಫೋನ್‌ನಿಂದ ಲಾಗ್ ಔಟ್ ಆಗಬೇಕೇ?',
  signOutMessage: 'ಮತ್ತೆ ಲಾಗಿನ್ ಆಗಲು ಮೆಸೇಜ್ ಕೋಡ್ ಬೇಕಾಗುತ್ತದೆ.',
  unsentWarning_one:
    '{{count, number}} ಬದಲಾವಣೆಯನ್ನು ಇನ್ನೂ ಕಳುಹಿಸಿಲ್ಲ. ಇದೇ ಫೋನ್‌ನಲ್ಲಿ ಮತ್ತೆ ಲಾಗಿನ್ ಆದಾಗ ಮಾತ್ರ ಅದು ಹೋಗುತ್ತದೆ.',
  unsentWarning_other:
    '{{count, number}} ಬದಲಾವಣೆಗಳನ್ನು ಇನ್ನೂ ಕಳುಹಿಸಿಲ್ಲ. ಇದೇ ಫೋನ್‌ನಲ್ಲಿ ಮತ್ತೆ ಲಾಗಿನ್ ಆದಾಗ ಮಾತ್ರ ಅವು ಹೋಗುತ್ತವೆ.',
  deleteAccount: 'ನನ್ನ ಖಾತೆ ಅಳಿಸಿ',
  deleteTitle: 'ಖಾತೆಯನ್ನು ಶಾಶ್ವತವಾಗಿ ಅಳಿಸಬೇಕೇ?',
  deleteMessage: 'ನಿಮ್ಮ ವಿವರ, ಹೊಲಗಳು, ಖರ್ಚು, ಪ್ರಶ್ನೆಗಳು ಮತ್ತು ಫೋಟೋಗಳು ಅಳಿಸಿಹೋಗುತ್ತವೆ. ಅವು ಮರಳಿ ಸಿಗುವುದಿಲ್ಲ.',
};

export const credits: Translation<typeof en.credits> = {
  disclaimer:
    'ಅನುವಾದ ಮತ್ತು ಬೆಳೆ ಸಲಹೆಯನ್ನು ಎಐ ಮಾಡೆಲ್ ಬರೆದಿದೆ. ಕೃಷಿ ವಿಜ್ಞಾನಿಗಳು ಇವನ್ನು ಇನ್ನೂ ಪರಿಶೀಲಿಸಿಲ್ಲ. ಅನುಮಾನವಿದ್ದರೆ ತಜ್ಞರನ್ನು ಕೇಳಿ.',
  title: 'ಕೃತಜ್ಞತೆಗಳು',
  forecast: 'ಹವಾಮಾನ ಮುನ್ಸೂಚನೆ',
  water: 'ಬೆಳೆಗಳ ನೀರಿನ ಅಗತ್ಯ',
  crops: 'ಬೆಳೆಗಳ ಅಂಕಿಅಂಶ',
  map: 'ನಕ್ಷೆ',
  design: 'ಅಕ್ಷರಗಳು ಮತ್ತು ಚಿಹ್ನೆಗಳು',
};
