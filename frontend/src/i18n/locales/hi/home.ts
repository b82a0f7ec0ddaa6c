import type { Translation } from '../../translation';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {
  greeting: 'नमस्ते, {{name}}',
  unread: 'नई',
  newAlerts: 'नई सूचनाएँ',
  allAlerts: 'सभी सूचनाएँ देखें',
  morePlots_one: '{{count, number}} और प्लॉट देखें',
  morePlots_other: '{{count, number}} और प्लॉट देखें',
  harvestQuestion: 'क्या इस फसल की कटाई हो गई?',
  harvestAnswer: 'हाँ, कटाई हो गई',
  harvestEffect: 'इसकी सूचनाएँ बंद हो जाएँगी। हिसाब बना रहेगा। प्लॉट फिर चालू कर सकते हैं।',
  markHarvested: 'कटाई दर्ज करें',
  benefits: {
    irrigation: 'पानी कब और कितना दें',
    weather: '7 दिन का मौसम',
    pest: 'कीट-रोग की पहले से सूचना',
  },
};
