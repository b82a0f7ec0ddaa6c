import type { Translation } from '../../translation';
import type * as en from '../en/profile';

export const profile: Translation<typeof en.profile> = {
  title: 'మీ గురించి',
  welcomeTitle: 'ఋతుమిత్రకు స్వాగతం',
  welcomeMessage: 'ముందుగా మీ పేరు, జిల్లా చెప్పండి. తర్వాత పొలాన్ని జోడించండి.',
  name: 'మీ పేరు',
  districtHint: 'కొన్ని అక్షరాలు రాసి ఎంచుకోండి, లేదా పూర్తిగా రాయండి.',
};
