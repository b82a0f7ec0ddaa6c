import type { Translation } from '../../translation';
import type * as en from '../en/content';

export const content: Translation<typeof en.content> = {
  notInYourLanguage: 'ನಿಮ್ಮ ಭಾಷೆಯಲ್ಲಿ ಇಲ್ಲ',
  myCrops: 'ನನ್ನ ಬೆಳೆಗಳು',
  video: {
    title: 'ವೀಡಿಯೊ',
    play: 'ವೀಡಿಯೊ ಪ್ಲೇ ಮಾಡಿ',
    loadFailed: 'ವೀಡಿಯೊ ತೆರೆಯಲಿಲ್ಲ. ಇಂಟರ್ನೆಟ್ ನೋಡಿ ಮತ್ತೆ ಪ್ರಯತ್ನಿಸಿ.',
    emptyTitle: 'ಇನ್ನೂ ವೀಡಿಯೊಗಳಿಲ್ಲ',
    emptyMessage: 'ಹೊಸ ವೀಡಿಯೊಗಳು ಇಲ್ಲಿ ಕಾಣುತ್ತವೆ. ಕೆಲವು ದಿನ ಬಿಟ್ಟು ನೋಡಿ.',
    showAllCrops: 'ಎಲ್ಲಾ ಬೆಳೆಗಳನ್ನು ತೋರಿಸಿ',
  },
  news: {
    title: 'ಲೇಖನ',
    forYourCrops: 'ನಿಮ್ಮ ಬೆಳೆಗಳಿಗಾಗಿ',
    emptyTitle: 'ಇನ್ನೂ ಸುದ್ದಿ ಇಲ್ಲ',
    emptyMessage: 'ನಿಮ್ಮ ಬೆಳೆಗಳ ಲೇಖನಗಳು ಇಲ್ಲಿ ಕಾಣುತ್ತವೆ. ಕೆಲವು ದಿನ ಬಿಟ್ಟು ನೋಡಿ.',
    openLink: 'ವೆಬ್‌ಸೈಟ್‌ನಲ್ಲಿ ಓದಿ',
  },
};
