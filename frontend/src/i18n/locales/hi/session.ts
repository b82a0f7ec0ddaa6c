import type { Translation } from '../../translation';
import type * as en from '../en/session';

export const session: Translation<typeof en.session> = {
  tagline: 'हर मौसम में आपके खेत का साथी',
  chooseLanguage: 'भाषा चुनें',
  signIn: 'लॉग इन करें',
  phoneHint: 'हम इस नंबर पर मैसेज से कोड भेजेंगे।',
  sendCode: 'कोड भेजें',
  expired: 'फिर से लॉग इन करें। आपकी जानकारी इस फ़ोन में सुरक्षित है।',
  codeTitle: 'कोड लिखें',
  codeSent: 'हमने {{phone}} पर मैसेज भेजा है',
  code: '6 अंकों का कोड',
  codeHint: 'कोड 10 मिनट तक चलेगा।',
  incompleteCode: 'कोड के पूरे 6 अंक लिखें।',
  resendCode: 'नया कोड भेजें',
  codeResent: 'नया कोड भेज दिया है।',
};
