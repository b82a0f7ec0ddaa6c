import type { Translation } from '../../translation';
import type * as en from '../en/content';

export const content: Translation<typeof en.content> = {
  notInYourLanguage: 'మీ భాషలో లేదు',
  myCrops: 'నా పంటలు',
  video: {
    title: 'వీడియో',
    play: 'వీడియో ప్లే చేయండి',
    loadFailed: 'వీడియో తెరుచుకోలేదు. ఇంటర్నెట్ చూసి మళ్లీ ప్రయత్నించండి.',
    emptyTitle: 'ఇంకా వీడియోలు లేవు',
    emptyMessage: 'కొత్త వీడియోలు ఇక్కడ కనిపిస్తాయి. కొన్ని రోజుల తర్వాత చూడండి.',
    showAllCrops: 'అన్ని పంటలు చూపండి',
  },
  news: {
    title: 'వ్యాసం',
    forYourCrops: 'మీ పంటల కోసం',
    emptyTitle: 'ఇంకా వార్తలు లేవు',
    emptyMessage: 'మీ పంటల వ్యాసాలు ఇక్కడ కనిపిస్తాయి. కొన్ని రోజుల తర్వాత చూడండి.',
    openLink: 'వెబ్‌సైట్‌లో చదవండి',
  },
};
