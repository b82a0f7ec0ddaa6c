import type { Translation } from '../../translation';
import type * as en from '../en/content';

export const content: Translation<typeof en.content> = {
  notInYourLanguage: 'तुमच्या भाषेत नाही',
  myCrops: 'माझी पिके',
  video: {
    title: 'व्हिडिओ',
    play: 'व्हिडिओ चालू करा',
    loadFailed: 'व्हिडिओ उघडला नाही. इंटरनेट तपासा आणि पुन्हा प्रयत्न करा.',
    emptyTitle: 'अजून व्हिडिओ नाहीत',
    emptyMessage: 'नवे व्हिडिओ इथे दिसतील. काही दिवसांनी पुन्हा पाहा.',
    showAllCrops: 'सर्व पिके दाखवा',
  },
  news: {
    title: 'लेख',
    forYourCrops: 'तुमच्या पिकांसाठी',
    emptyTitle: 'अजून बातम्या नाहीत',
    emptyMessage: 'तुमच्या पिकांचे लेख इथे दिसतील. काही दिवसांनी पुन्हा पाहा.',
    openLink: 'वेबसाइटवर वाचा',
  },
};
