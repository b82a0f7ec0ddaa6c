import type { Translation } from '../../translation';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {
  greeting: 'नमस्कार, {{name}}',
  unread: 'नवीन',
  newAlerts: 'नवीन सूचना',
  allAlerts: 'सर्व सूचना पाहा',
  morePlots_one: 'आणखी {{count, number}} प्लॉट पाहा',
  morePlots_other: 'आणखी {{count, number}} प्लॉट पाहा',
  benefits: {
    irrigation: 'पाणी कधी आणि किती द्यावे',
    weather: '7 दिवसांचा हवामान अंदाज',
    pest: 'कीड-रोगाची आगाऊ सूचना',
  },
};
