import type { Language } from '../schemas/common';
import { SIGN_IN_CODE_VALIDITY_MINUTES } from '../schemas/user';

// Each Indic text fits one UCS-2 SMS segment of 70 characters.
const SMS_BY_LANGUAGE: Record<Language, (code: string, minutes: number) => string> = {
  en: (code, minutes) =>
    `${code} is your Ritumitra code. It is valid for ${minutes} minutes. Do not share it.`,
  hi: (code, minutes) => `${code} आपका ऋतुमित्र कोड है। ${minutes} मिनट तक मान्य। किसी को न बताएँ।`,
  mr: (code, minutes) => `${code} हा तुमचा ऋतुमित्र कोड आहे. ${minutes} मिनिटे वैध. कोणालाही सांगू नका.`,
  te: (code, minutes) => `${code} మీ ఋతుమిత్ర కోడ్. ${minutes} నిమిషాలు చెల్లుతుంది. ఎవరికీ చెప్పకండి.`,
  gu: (code, minutes) => `${code} તમારો ઋતુમિત્ર કોડ છે. ${minutes} મિનિટ માન્ય. કોઈને કહેશો નહીં.`,
  kn: (code, minutes) => `${code} ನಿಮ್ಮ ಋತುಮಿತ್ರ ಕೋಡ್. ${minutes} ನಿಮಿಷ ಮಾನ್ಯ. ಯಾರಿಗೂ ಹೇಳಬೇಡಿ.`,
};

export function formatSignInSms(language: Language, code: string): string {
  return SMS_BY_LANGUAGE[language](code, SIGN_IN_CODE_VALIDITY_MINUTES);
}
