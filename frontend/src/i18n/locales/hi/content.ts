import type { Translation } from '../../translation';
import type * as en from '../en/content';

export const content: Translation<typeof en.content> = {
  notInYourLanguage: 'आपकी भाषा में नहीं',
  myCrops: 'मेरी फसलें',
  video: {
    title: 'वीडियो',
    play: 'वीडियो चलाएँ',
    loadFailed: 'वीडियो नहीं खुला। इंटरनेट जाँचें और फिर कोशिश करें।',
    emptyTitle: 'अभी कोई वीडियो नहीं',
    emptyMessage: 'नए वीडियो यहाँ दिखेंगे। कुछ दिन बाद फिर देखें।',
    showAllCrops: 'सभी फसलें दिखाएँ',
  },
  news: {
    title: 'लेख',
    forYourCrops: 'आपकी फसलों के लिए',
    emptyTitle: 'अभी कोई खबर नहीं',
    emptyMessage: 'आपकी फसलों के लेख यहाँ दिखेंगे। कुछ दिन बाद फिर देखें।',
    openLink: 'वेबसाइट पर पढ़ें',
  },
};
