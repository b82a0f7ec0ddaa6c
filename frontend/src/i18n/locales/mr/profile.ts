import type { Translation } from '../../translation';
import type * as en from '../en/profile';

export const profile: Translation<typeof en.profile> = {
  title: 'तुमची माहिती',
  welcomeTitle: 'ऋतुमित्रमध्ये स्वागत आहे',
  welcomeMessage: 'आधी तुमचे नाव आणि जिल्हा सांगा. मग शेत जोडा.',
  name: 'तुमचे नाव',
  districtHint: 'काही अक्षरे लिहून निवडा किंवा पूर्ण नाव लिहा.',
};
