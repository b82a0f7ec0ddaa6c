import type { Translation } from '../../translation';
import type * as en from '../en/session';

export const session: Translation<typeof en.session> = {
  tagline: 'प्रत्येक ऋतूत तुमच्या शेताचा मित्र',
  chooseLanguage: 'भाषा निवडा',
  signIn: 'लॉग इन करा',
  phoneHint: 'आम्ही या नंबरवर मेसेजने कोड पाठवू.',
  sendCode: 'कोड पाठवा',
  expired: 'पुन्हा लॉग इन करा. तुमच्या नोंदी या फोनमध्ये सुरक्षित आहेत.',
  codeTitle: 'कोड लिहा',
  codeSent: 'आम्ही {{phone}} वर मेसेज पाठवला आहे',
  code: '6 अंकी कोड',
  codeHint: 'कोड 10 मिनिटे चालेल.',
  incompleteCode: 'कोडचे सर्व 6 अंक लिहा.',
  resendCode: 'नवीन कोड पाठवा',
  codeResent: 'नवीन कोड पाठवला आहे.',
};
