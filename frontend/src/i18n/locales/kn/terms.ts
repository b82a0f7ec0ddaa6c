import type { Translation } from '../../translation';
import type * as en from '../en/terms';

export const terms: Translation<typeof en.terms> = {
  farm: 'ಹೊಲ',
  plot: 'ತಾಕು',
  crop: 'ಬೆಳೆ',
  stage: 'ಹಂತ',
  area: 'ವಿಸ್ತೀರ್ಣ',
  season: 'ಹಂಗಾಮು',
  date: 'ದಿನಾಂಕ',
  district: 'ಜಿಲ್ಲೆ',
  language: 'ಭಾಷೆ',
  phone: 'ಮೊಬೈಲ್ ಸಂಖ್ಯೆ',
  station: 'ಹವಾಮಾನ ಕೇಂದ್ರ',
  allCrops: 'ಎಲ್ಲಾ ಬೆಳೆಗಳು',
  soil: 'ಮಣ್ಣು',
  notSown: 'ಬೆಳೆ ಇನ್ನೂ ಹಾಕಿಲ್ಲ',
  harvested: 'ಕೊಯ್ಲು ಮುಗಿದಿದೆ',
  askExpert: 'ತಜ್ಞರನ್ನು ಕೇಳಿ',
};

export const languages: Translation<typeof en.languages> = {
  hi: 'ಹಿಂದಿ',
  mr: 'ಮರಾಠಿ',
  te: 'ತೆಲುಗು',
  gu: 'ಗುಜರಾತಿ',
  kn: 'ಕನ್ನಡ',
  en: 'ಇಂಗ್ಲಿಷ್',
};

export const seasons: Translation<typeof en.seasons> = {
  kharif: 'ಮುಂಗಾರು',
  rabi: 'ಹಿಂಗಾರು',
  zaid: 'ಬೇಸಿಗೆ',
};

export const irrigationMethods: Translation<typeof en.irrigationMethods> = {
  drip: 'ಹನಿ',
  sprinkler: 'ತುಂತುರು',
  flood: 'ಹರಿ ನೀರು',
  rainfed: 'ಮಳೆಯಾಶ್ರಿತ',
};

export const soilTypes: Translation<typeof en.soilTypes> = {
  black: 'ಕಪ್ಪು',
  loam: 'ಗೋಡು',
  red: 'ಕೆಂಪು',
  sandy: 'ಮರಳು',
  unknown: 'ಗೊತ್ತಿಲ್ಲ',
};

export const activityTypes: Translation<typeof en.activityTypes> = {
  sowing: 'ಬಿತ್ತನೆ',
  irrigation: 'ನೀರಾವರಿ',
  spraying: 'ಸಿಂಪಡಣೆ',
  fertilising: 'ಗೊಬ್ಬರ',
  weeding: 'ಕಳೆ ಕೀಳುವುದು',
  harvesting: 'ಕೊಯ್ಲು',
  other: 'ಇತರೆ',
};

export const sensors: Translation<typeof en.sensors> = {
  soilMoistureVwc: 'ಮಣ್ಣಿನ ತೇವಾಂಶ',
  soilTempC: 'ಮಣ್ಣಿನ ತಾಪಮಾನ',
  leafWetness: 'ಎಲೆಯ ತೇವ',
  leafTempC: 'ಎಲೆಯ ತಾಪಮಾನ',
  rainMm: 'ಮಳೆ',
  airTempC: 'ಗಾಳಿಯ ತಾಪಮಾನ',
  rhPct: 'ಗಾಳಿಯ ತೇವಾಂಶ',
};

export const units: Translation<typeof en.units> = {
  acre: 'ಎಕರೆ',
  acres_one: '{{count, number}} ಎಕರೆ',
  acres_other: '{{count, number}} ಎಕರೆ',
  litre: 'ಲೀಟರ್',
  litres_one: '{{count, number}} ಲೀಟರ್',
  litres_other: '{{count, number}} ಲೀಟರ್',
  millimetre: 'ಮಿಮೀ',
  millimetres: '{{value}} ಮಿಮೀ',
  kilometresPerHour: '{{value}} ಕಿಮೀ/ಗಂಟೆ',
  days_one: '{{count, number}} ದಿನ',
  days_other: '{{count, number}} ದಿನಗಳು',
};

export const roles: Translation<typeof en.roles> = {
  expert: 'ತಜ್ಞರು',
  admin: 'ಅಡ್ಮಿನ್',
  farmer: 'ರೈತ',
};
