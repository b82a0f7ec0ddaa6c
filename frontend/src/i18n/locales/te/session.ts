import type { Translation } from '../../translation';
import type * as en from '../en/session';

export const session: Translation<typeof en.session> = {
  tagline: 'ప్రతి ఋతువులో మీ పొలానికి నేస్తం',
  chooseLanguage: 'భాష ఎంచుకోండి',
  signIn: 'లాగిన్ అవ్వండి',
  phoneHint: 'ఈ నంబర్‌కు మెసేజ్ ద్వారా కోడ్ పంపుతాం.',
  sendCode: 'కోడ్ పంపండి',
  expired: 'మళ్లీ లాగిన్ అవ్వండి. మీ వివరాలు ఈ ఫోన్‌లో భద్రంగా ఉన్నాయి.',
  codeTitle: 'కోడ్ రాయండి',
  codeSent: '{{phone}} కు మెసేజ్ పంపాం',
  code: '6 అంకెల కోడ్',
  codeHint: 'కోడ్ 10 నిమిషాలు పనిచేస్తుంది.',
  incompleteCode: 'కోడ్‌లోని 6 అంకెలూ రాయండి.',
  resendCode: 'కొత్త కోడ్ పంపండి',
  codeResent: 'కొత్త కోడ్ పంపాం.',
};
