import type { Translation } from '../../translation';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {
  greeting: 'नमस्ते, {{name}}',
  unread: 'नई',
  newAlerts: 'नई सूचनाएँ',
  allAlerts: 'सभी सूचनाएँ देखें',
  morePlots_one: '{{count, number}} और प्लॉट देखें',
  morePlots_other: '{{count, number}} और प्लॉट देखें',
  benefits: {
    irrigation: 'पानी कब और कितना दें',
    weather: '7 दिन का मौसम',
    pest: 'कीट-रोग की पहले से सूचना',
  },
};
