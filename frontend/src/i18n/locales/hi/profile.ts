import type { Translation } from '../../translation';
import type * as en from '../en/profile';

export const profile: Translation<typeof en.profile> = {
  title: 'आपके बारे में',
  welcomeTitle: 'ऋतुमित्र में स्वागत है',
  welcomeMessage: 'पहले अपना नाम और ज़िला बताएँ। फिर खेत जोड़ें।',
  name: 'आपका नाम',
  districtHint: 'कुछ अक्षर लिखकर चुनें, या पूरा नाम लिखें।',
};
