import type { Translation } from '../../translation';
import type * as en from '../en/plots';

export const plots: Translation<typeof en.plots> = {
  add: 'फसल का प्लॉट जोड़ें',
  edit: 'प्लॉट में बदलाव',
  save: 'प्लॉट सेव करें',
  added: 'प्लॉट सेव हुआ। इसका कैलेंडर तैयार है।',
  sowingDate: 'बुवाई की तारीख',
  transplantingDate: 'रोपाई की तारीख',
  largerThanFarm: 'यह पूरे खेत ({{area}}) से ज़्यादा है। एक बार जाँच लें।',
  irrigationMethod: 'सिंचाई का तरीका',
  soil: 'मिट्टी',
  lastWatering: 'आखिरी सिंचाई या अच्छी बारिश',
  atSowing: 'फसल लगाते समय',
  anotherDay: 'या कोई और दिन',
  optionalDetails: 'चाहें तो और जानकारी दें',
  name: 'प्लॉट का नाम',
  pumpFlowHint: 'लीटर प्रति मिनट में। इससे पता चलता है कि पंप कितनी देर चलाना है।',
  hasProbe: 'मिट्टी का सेंसर इसी प्लॉट में है',
  hasProbeHint: 'नहीं तो पानी की सलाह पूर्वानुमान से मिलेगी।',
  hasSoilCard: 'मेरे पास मृदा स्वास्थ्य कार्ड है',
  hasSoilCardHint: 'खाद की मात्रा आपकी मिट्टी के हिसाब से होगी।',
  nutrients: {
    nitrogen: 'नाइट्रोजन (N)',
    phosphorus: 'फॉस्फोरस (P)',
    potassium: 'पोटाश (K)',
  },
  ratings: {
    low: 'कम',
    medium: 'मध्यम',
    high: 'ज़्यादा',
  },
  notSown: 'फसल अभी लगी नहीं',
  irrigationHint: 'पानी कब और कितना दें',
  calendarHint: 'हर हफ़्ते के काम',
  trackerHint: 'किए गए काम और खर्च',
  delete: 'प्लॉट हटाएँ',
};

export const deletion: Translation<typeof en.deletion> = {
  title: '“{{name}}” हटाएँ?',
  message: 'इसे वापस नहीं लाया जा सकेगा।',
  contents: 'इसके साथ ये भी हटेंगे:',
  done: '“{{name}}” हटा दिया।',
  plots_one: '{{count, number}} प्लॉट',
  plots_other: '{{count, number}} प्लॉट',
  tasks_one: 'कैलेंडर का {{count, number}} काम',
  tasks_other: 'कैलेंडर के {{count, number}} काम',
  activities_one: 'काम या खर्च की {{count, number}} एंट्री',
  activities_other: 'काम और खर्च की {{count, number}} एंट्री',
  alerts_one: '{{count, number}} सूचना',
  alerts_other: '{{count, number}} सूचनाएँ',
};
