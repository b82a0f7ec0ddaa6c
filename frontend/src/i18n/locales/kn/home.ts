import type { Translation } from '../../translation';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {
  greeting: 'ನಮಸ್ಕಾರ, {{name}}',
  unread: 'ಹೊಸವು',
  newAlerts: 'ಹೊಸ ಸೂಚನೆಗಳು',
  allAlerts: 'ಎಲ್ಲಾ ಸೂಚನೆಗಳನ್ನು ನೋಡಿ',
  morePlots_one: 'ಇನ್ನೂ {{count, number}} ತಾಕು ನೋಡಿ',
  morePlots_other: 'ಇನ್ನೂ {{count, number}} ತಾಕುಗಳನ್ನು ನೋಡಿ',
  benefits: {
    irrigation: 'ನೀರು ಯಾವಾಗ, ಎಷ್ಟು ಕೊಡಬೇಕು',
    weather: '7 ದಿನಗಳ ಹವಾಮಾನ ಮುನ್ಸೂಚನೆ',
    pest: 'ಕೀಟ-ರೋಗದ ಮುನ್ನೆಚ್ಚರಿಕೆ',
  },
};
