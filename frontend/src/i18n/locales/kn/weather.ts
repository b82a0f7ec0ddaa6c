import type { Translation } from '../../translation';
import type * as en from '../en/weather';

export const skyConditions: Translation<typeof en.skyConditions> = {
  sunny: 'ಬಿಸಿಲು',
  clear_night: 'ಶುಭ್ರ ಆಕಾಶ',
  partly_cloudy: 'ಸ್ವಲ್ಪ ಮೋಡ',
  cloudy: 'ಮೋಡ',
  light_rain: 'ಹಗುರ ಮಳೆ',
  rain: 'ಮಳೆ',
  heavy_rain: 'ಭಾರಿ ಮಳೆ',
  windy: 'ಜೋರು ಗಾಳಿ',
};

export const weather: Translation<typeof en.weather> = {
  rainChance: 'ಮಳೆ ಸಾಧ್ಯತೆ',
  rainChanceValue: 'ಮಳೆ ಸಾಧ್ಯತೆ {{chance}}',
  rainSoFar: 'ಈವರೆಗಿನ ಮಳೆ',
  windUnit: 'ಕಿಮೀ/ಗಂಟೆ',
  windValue: 'ಗಾಳಿ {{speed}}',
  highest: 'ಗರಿಷ್ಠ',
  lowest: 'ಕನಿಷ್ಠ',
  temperatureRange: 'ಕನಿಷ್ಠ {{min}}, ಗರಿಷ್ಠ {{max}}',
  temperature: 'ತಾಪಮಾನ',
  measured: 'ನಿಮ್ಮ ಕೇಂದ್ರದ ರೀಡಿಂಗ್',
  nextHours: 'ಮುಂದಿನ 24 ಗಂಟೆಗಳು',
  tapDay: 'ವಿವರಕ್ಕೆ ದಿನ ಆರಿಸಿ',
  previousDay: 'ಹಿಂದಿನ ದಿನ',
  nextDay: 'ಮುಂದಿನ ದಿನ',
  hourlyRain: 'ಪ್ರತಿ ಗಂಟೆಯ ಮಳೆ',
  hourByHour: 'ಪ್ರತಿ ಗಂಟೆಯ ಹವಾಮಾನ',
  outdated: 'ಈ ಮುನ್ಸೂಚನೆ 12 ಗಂಟೆಗಿಂತ ಹಳೆಯದು. ಹವಾಮಾನ ಬದಲಾಗಿರಬಹುದು.',
  outdatedTag: 'ಹಳೆಯ ಮುನ್ಸೂಚನೆ',
  short: '{{time}} ನಂತರದ ಮುನ್ಸೂಚನೆ ಇನ್ನೂ ಬಂದಿಲ್ಲ.',
  noCurrentHour: 'ಈ ಗಂಟೆಯ ಮುನ್ಸೂಚನೆ ಇಲ್ಲ.',
  missingTitle: 'ಇನ್ನೂ ಮುನ್ಸೂಚನೆ ಇಲ್ಲ',
  missingMessage: 'ಈ ಹೊಲದ ಹವಾಮಾನ ಸಿಕ್ಕ ಕೂಡಲೇ ಇಲ್ಲಿ ಕಾಣಿಸುತ್ತದೆ.',
  unsyncedTitle: 'ಹವಾಮಾನ ಬೇಗ ಕಾಣಿಸುತ್ತದೆ',
  unsyncedMessage: 'ಈ ಹೊಲ ನಿಮ್ಮ ಫೋನ್‌ನಲ್ಲಿ ಸೇವ್ ಆಗಿದೆ. ಸಿಗ್ನಲ್ ಸಿಕ್ಕ ಕೂಡಲೇ ಇದರ ಹವಾಮಾನ ಕಾಣಿಸುತ್ತದೆ.',
  dayTitle: 'ದಿನದ ಹವಾಮಾನ',
  windLabel: 'ಗಾಳಿ (ಕಿಮೀ/ಗಂಟೆ)',
  attribution: 'ಹವಾಮಾನ ಮಾಹಿತಿ: {{source}}',
};

export const spraying: Translation<typeof en.spraying> = {
  doNotSpray: 'ಸಿಂಪಡಿಸಬೇಡಿ',
  except: '{{windows}} ಮಾತ್ರ ಸಿಂಪಡಿಸಬಹುದು',
  window: '{{start}} ರಿಂದ {{end}} ರವರೆಗೆ',
  good: 'ಸಿಂಪಡಣೆಗೆ ಒಳ್ಳೆಯ ಸಮಯ',
  noWindow: 'ಸಿಂಪಡಣೆಗೆ ಒಳ್ಳೆಯ ಸಮಯ ಇಲ್ಲ',
  explanations: {
    rain: 'ಮಳೆಗೆ ಔಷಧಿ ತೊಳೆದು ಹೋಗುತ್ತದೆ.',
    wind: 'ಗಾಳಿಗೆ ಔಷಧಿ ಹಾರಿ ಹೋಗುತ್ತದೆ.',
    suitable: 'ಗಾಳಿ ಕಡಿಮೆ, ಮಳೆ ಸಾಧ್ಯತೆಯೂ ಕಡಿಮೆ.',
    windows_ended: 'ಇಂದಿನ ಒಳ್ಳೆಯ ಸಮಯ ಮುಗಿದಿದೆ. ನಾಳೆಯ ಹವಾಮಾನ ನೋಡಿ.',
    rain_chance_unknown: 'ಮಳೆ ಸಾಧ್ಯತೆ ತಿಳಿದಿಲ್ಲ. ಸಿಂಪಡಿಸುವ ಮೊದಲು ಆಕಾಶ ನೋಡಿ.',
    no_window: 'ಗಾಳಿ, ಮಳೆ ಇಲ್ಲದ ಸತತ ಎರಡು ಗಂಟೆಗಳು ಮುನ್ಸೂಚನೆಯಲ್ಲಿ ಇಲ್ಲ.',
  },
};
