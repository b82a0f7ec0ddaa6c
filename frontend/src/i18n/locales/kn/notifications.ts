import type { Translation } from '../../translation';
import type * as en from '../en/notifications';

export const notifications: Translation<typeof en.notifications> = {
  channelName: 'ಹೊಲದ ಸೂಚನೆಗಳು ಮತ್ತು ತಜ್ಞರ ಉತ್ತರಗಳು',
  promptTitle: 'ನೀರು ಕೊಡುವ ಸಮಯವನ್ನು ಕೂಡಲೇ ತಿಳಿಯಿರಿ',
  promptMessage: 'ಸೂಚನೆಗಳು ಮತ್ತು ತಜ್ಞರ ಉತ್ತರಗಳನ್ನು ಫೋನ್ ತೋರಿಸಲು ಅನುಮತಿಸಿ.',
  allow: 'ಆನ್ ಮಾಡಿ',
  later: 'ಈಗ ಬೇಡ',
  off: 'ಈ ಫೋನ್‌ನಲ್ಲಿ ನೋಟಿಫಿಕೇಶನ್ ಆಫ್ ಆಗಿದೆ. ಸೂಚನೆಗಳು ಆ್ಯಪ್‌ನಲ್ಲಿ ಕಾಣಿಸುತ್ತವೆ.',
};
