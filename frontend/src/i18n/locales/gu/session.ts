import type { Translation } from '../../translation';
import type * as en from '../en/session';

export const session: Translation<typeof en.session> = {
  tagline: 'દરેક ઋતુમાં તમારા ખેતરનો મિત્ર',
  chooseLanguage: 'ભાષા પસંદ કરો',
  signIn: 'લૉગ ઇન કરો',
  phoneHint: 'અમે આ નંબર પર મેસેજથી કોડ મોકલીશું.',
  sendCode: 'કોડ મોકલો',
  expired: 'ફરી લૉગ ઇન કરો. તમારી નોંધો આ ફોનમાં સલામત છે.',
  codeTitle: 'કોડ લખો',
  codeSent: 'અમે {{phone}} પર મેસેજ મોકલ્યો છે',
  code: '6 આંકડાનો કોડ',
  codeHint: 'કોડ 10 મિનિટ સુધી ચાલશે.',
  incompleteCode: 'કોડના પૂરા 6 આંકડા લખો.',
  resendCode: 'નવો કોડ મોકલો',
  codeResent: 'નવો કોડ મોકલ્યો છે.',
};
