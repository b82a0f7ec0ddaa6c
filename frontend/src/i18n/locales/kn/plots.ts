import type { Translation } from '../../translation';
import type * as en from '../en/plots';

export const plots: Translation<typeof en.plots> = {
  add: 'ಬೆಳೆ ತಾಕು ಸೇರಿಸಿ',
  edit: 'ತಾಕಿನ ವಿವರ ಬದಲಿಸಿ',
  save: 'ತಾಕು ಸೇವ್ ಮಾಡಿ',
  added: 'ತಾಕು ಸೇವ್ ಆಗಿದೆ. ಕ್ಯಾಲೆಂಡರ್ ಸಿದ್ಧವಾಗಿದೆ.',
  sowingDate: 'ಬಿತ್ತನೆ ದಿನಾಂಕ',
  transplantingDate: 'ನಾಟಿ ದಿನಾಂಕ',
  largerThanFarm: 'ಇದು ಇಡೀ ಹೊಲಕ್ಕಿಂತ ({{area}}) ಹೆಚ್ಚು. ಒಮ್ಮೆ ಪರಿಶೀಲಿಸಿ.',
  irrigationMethod: 'ನೀರಾವರಿ ವಿಧಾನ',
  soil: 'ಮಣ್ಣು',
  lastWatering: 'ಕೊನೆಯ ನೀರು ಅಥವಾ ಒಳ್ಳೆಯ ಮಳೆ',
  atSowing: 'ಬೆಳೆ ಹಾಕಿದಾಗ',
  anotherDay: 'ಅಥವಾ ಬೇರೆ ದಿನ',
  optionalDetails: 'ಬೇಕಿದ್ದರೆ ಇನ್ನಷ್ಟು ವಿವರ',
  name: 'ತಾಕಿನ ಹೆಸರು',
  pumpFlowHint: 'ನಿಮಿಷಕ್ಕೆ ಲೀಟರ್‌ಗಳಲ್ಲಿ. ಪಂಪ್ ಎಷ್ಟು ಹೊತ್ತು ಓಡಿಸಬೇಕೆಂದು ಇದರಿಂದ ತಿಳಿಯುತ್ತದೆ.',
  hasProbe: 'ಮಣ್ಣಿನ ಸೆನ್ಸರ್ ಈ ತಾಕಿನಲ್ಲಿದೆ',
  hasProbeHint: 'ಇಲ್ಲದಿದ್ದರೆ ನೀರಿನ ಸಲಹೆ ಮುನ್ಸೂಚನೆಯಿಂದ ಸಿಗುತ್ತದೆ.',
  hasSoilCard: 'ನನ್ನ ಬಳಿ ಮಣ್ಣು ಆರೋಗ್ಯ ಕಾರ್ಡ್ ಇದೆ',
  hasSoilCardHint: 'ಗೊಬ್ಬರದ ಪ್ರಮಾಣ ನಿಮ್ಮ ಮಣ್ಣಿಗೆ ತಕ್ಕಂತೆ ಇರುತ್ತದೆ.',
  nutrients: {
    nitrogen: 'ಸಾರಜನಕ (N)',
    phosphorus: 'ರಂಜಕ (P)',
    potassium: 'ಪೊಟ್ಯಾಷ್ (K)',
  },
  ratings: {
    low: 'ಕಡಿಮೆ',
    medium: 'ಮಧ್ಯಮ',
    high: 'ಹೆಚ್ಚು',
  },
  notSown: 'ಬೆಳೆ ಇನ್ನೂ ಹಾಕಿಲ್ಲ',
  irrigationHint: 'ನೀರು ಯಾವಾಗ, ಎಷ್ಟು ಕೊಡಬೇಕು',
  calendarHint: 'ಪ್ರತಿ ವಾರದ ಕೆಲಸಗಳು',
  trackerHint: 'ಮಾಡಿದ ಕೆಲಸ ಮತ್ತು ಖರ್ಚು',
  delete: 'ತಾಕು ಅಳಿಸಿ',
};

export const deletion: Translation<typeof en.deletion> = {
  title: '“{{name}}” ಅಳಿಸಬೇಕೇ?',
  message: 'ಇದನ್ನು ಮರಳಿ ಪಡೆಯಲಾಗದು.',
  contents: 'ಇದರ ಜೊತೆ ಇವೂ ಹೋಗುತ್ತವೆ:',
  done: '“{{name}}” ಅಳಿಸಲಾಗಿದೆ.',
  plots_one: '{{count, number}} ತಾಕು',
  plots_other: '{{count, number}} ತಾಕುಗಳು',
  tasks_one: '{{count, number}} ಕ್ಯಾಲೆಂಡರ್ ಕೆಲಸ',
  tasks_other: '{{count, number}} ಕ್ಯಾಲೆಂಡರ್ ಕೆಲಸಗಳು',
  activities_one: '{{count, number}} ಕೆಲಸ ಅಥವಾ ಖರ್ಚಿನ ದಾಖಲೆ',
  activities_other: '{{count, number}} ಕೆಲಸ, ಖರ್ಚಿನ ದಾಖಲೆಗಳು',
  alerts_one: '{{count, number}} ಸೂಚನೆ',
  alerts_other: '{{count, number}} ಸೂಚನೆಗಳು',
};
