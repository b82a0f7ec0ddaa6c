import type { Translation } from '../../translation';
import type * as en from '../en/map';

export const map: Translation<typeof en.map> = {
  title: 'ನಿಮ್ಮ ಹೊಲ ತೋರಿಸಿ',
  label: 'ನಕ್ಷೆ',
  hint: 'ನಕ್ಷೆಯನ್ನು ಸರಿಸಿ, ಪಿನ್ ಅನ್ನು ನಿಮ್ಮ ಊರಿನ ಬಳಿ ಇಡಿ.',
  zoomIn: 'ನಕ್ಷೆ ಹಿಗ್ಗಿಸಿ',
  zoomOut: 'ನಕ್ಷೆ ಕುಗ್ಗಿಸಿ',
  confirm: 'ನನ್ನ ಹೊಲ ಇಲ್ಲಿದೆ',
  near: '{{place}} ಹತ್ತಿರ',
  distanceFrom: '{{place}} ಊರಿನಿಂದ {{distance}} ಕಿಮೀ',
  noPlaceNearby: 'ನಕ್ಷೆಯ ಊರುಗಳಿಂದ ದೂರ',
  kilometres: '{{distance}} ಕಿಮೀ',
  showVillages: 'ಇಲ್ಲಿನ ಊರು ತೋರಿಸಿ',
};
