import type { Translation } from '../../translation';
import type * as en from '../en/session';

export const session: Translation<typeof en.session> = {
  tagline: 'ಪ್ರತಿ ಋತುವಿನಲ್ಲೂ ನಿಮ್ಮ ಹೊಲದ ಗೆಳೆಯ',
  chooseLanguage: 'ಭಾಷೆ ಆರಿಸಿ',
  signIn: 'ಲಾಗಿನ್ ಆಗಿ',
  phoneHint: 'ಈ ಸಂಖ್ಯೆಗೆ ಮೆಸೇಜ್ ಮೂಲಕ ಕೋಡ್ ಕಳುಹಿಸುತ್ತೇವೆ.',
  sendCode: 'ಕೋಡ್ ಕಳುಹಿಸಿ',
  expired: 'ಮತ್ತೆ ಲಾಗಿನ್ ಆಗಿ. ನಿಮ್ಮ ದಾಖಲೆಗಳು ಈ ಫೋನ್‌ನಲ್ಲಿ ಸುರಕ್ಷಿತವಾಗಿವೆ.',
  codeTitle: 'ಕೋಡ್ ಬರೆಯಿರಿ',
  codeSent: '{{phone}} ಗೆ ಮೆಸೇಜ್ ಕಳುಹಿಸಿದ್ದೇವೆ',
  code: '6 ಅಂಕಿಯ ಕೋಡ್',
  codeHint: 'ಕೋಡ್ 10 ನಿಮಿಷ ಕೆಲಸ ಮಾಡುತ್ತದೆ.',
  incompleteCode: 'ಕೋಡ್‌ನ ಎಲ್ಲಾ 6 ಅಂಕಿಗಳನ್ನು ಬರೆಯಿರಿ.',
  resendCode: 'ಹೊಸ ಕೋಡ್ ಕಳುಹಿಸಿ',
  codeResent: 'ಹೊಸ ಕೋಡ್ ಕಳುಹಿಸಿದ್ದೇವೆ.',
};
