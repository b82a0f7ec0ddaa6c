import type { Translation } from '../../translation';
import type * as en from '../en/alerts';

export const alertTypes: Translation<typeof en.alertTypes> = {
  irrigation: 'ನೀರಾವರಿ',
  pest: 'ಕೀಟ-ರೋಗ',
  nutrition: 'ಪೋಷಕಾಂಶ',
  weather: 'ಹವಾಮಾನ',
};

export const alerts: Translation<typeof en.alerts> = {
  title: 'ಸೂಚನೆಗಳು',
  titles: {
    irrigation: 'ನೀರಾವರಿ ಸೂಚನೆ',
    pest: 'ಕೀಟ-ರೋಗ ಸೂಚನೆ',
    nutrition: 'ಪೋಷಕಾಂಶ ಸೂಚನೆ',
    weather: 'ಹವಾಮಾನ ಸೂಚನೆ',
  },
  bellLabel_one: 'ಸೂಚನೆಗಳು, {{count, number}} ಹೊಸದು',
  bellLabel_other: 'ಸೂಚನೆಗಳು, {{count, number}} ಹೊಸವು',
  newCount_one: '{{count, number}} ಹೊಸದು',
  newCount_other: '{{count, number}} ಹೊಸವು',
  waterDepth: 'ನೀರಿನ ಆಳ',
  pumpTime: 'ಪಂಪ್ ಸಮಯ',
  kilograms: '{{value}} ಕೆಜಿ',
  products: {
    urea: 'ಯೂರಿಯಾ',
    dap: 'ಡಿಎಪಿ',
    mop: 'ಎಂಒಪಿ',
  },
  why: 'ಏಕೆ',
  whatToLookFor: 'ಏನು ಗಮನಿಸಬೇಕು',
  whatToDo: 'ಏನು ಮಾಡಬೇಕು',
  calculation: 'ಲೆಕ್ಕ ಹಾಕಿದ್ದು ಹೇಗೆ',
  readingTime: 'ಸೆನ್ಸರ್ ರೀಡಿಂಗ್: {{time}}',
};
