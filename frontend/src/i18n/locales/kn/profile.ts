import type { Translation } from '../../translation';
import type * as en from '../en/profile';

export const profile: Translation<typeof en.profile> = {
  title: 'ನಿಮ್ಮ ಬಗ್ಗೆ',
  welcomeTitle: 'ಋತುಮಿತ್ರಕ್ಕೆ ಸ್ವಾಗತ',
  welcomeMessage: 'ಮೊದಲು ನಿಮ್ಮ ಹೆಸರು, ಜಿಲ್ಲೆ ತಿಳಿಸಿ. ನಂತರ ಹೊಲ ಸೇರಿಸಿ.',
  name: 'ನಿಮ್ಮ ಹೆಸರು',
  districtHint: 'ಕೆಲವು ಅಕ್ಷರ ಬರೆದು ಆರಿಸಿ, ಅಥವಾ ಪೂರ್ತಿ ಬರೆಯಿರಿ.',
};
