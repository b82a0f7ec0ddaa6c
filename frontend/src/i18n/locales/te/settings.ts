import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  notifications: 'వీటికి నోటిఫికేషన్ పంపండి',
  notificationsHint: 'జాబితాలో అన్ని హెచ్చరికలూ ఎప్పుడూ కనిపిస్తాయి.',
  callCare: 'సహాయం కోసం కాల్ చేయండి',
  account: 'ఖాతా',
  about: 'యాప్ గురించి',
  version: 'వెర్షన్ {{version}}',
  signOut: 'లాగ్ అవుట్',
  signOutTitle: 'ఈ ఫోన్ నుంచి లాగ్ అవుట్ అవ్వాలా?',
  signOutMessage: 'మళ్లీ లాగిన్ అవ్వడానికి మెసేజ్ కోడ్ కావాలి.',
  unsentWarning_one: '{{count, number}} మార్పు ఇంకా పంపలేదు. ఇదే ఫోన్‌లో మళ్లీ లాగిన్ అయితేనే అది వెళ్తుంది.',
  unsentWarning_other: '{{count, number}} మార్పులు ఇంకా పంపలేదు. ఇదే ఫోన్‌లో మళ్లీ లాగిన్ అయితేనే అవి వెళ్తాయి.',
  deleteAccount: 'నా ఖాతా తొలగించండి',
  deleteTitle: 'ఖాతాను శాశ్వతంగా తొలగించాలా?',
  deleteMessage: 'మీ వివరాలు, పొలాలు, ఖర్చులు, ప్రశ్నలు, ఫోటోలు అన్నీ పోతాయి. అవి తిరిగి రావు.',
};

export const credits: Translation<typeof en.credits> = {
  disclaimer:
    'అనువాదాలు, పంట సలహాలను ఏఐ మోడల్ రాసింది. వ్యవసాయ శాస్త్రవేత్తలు వీటిని ఇంకా పరిశీలించలేదు. సందేహం ఉంటే నిపుణులను అడగండి.',
  title: 'కృతజ్ఞతలు',
  forecast: 'వాతావరణ సూచన',
  water: 'పంటల నీటి అవసరం',
  crops: 'పంటల గణాంకాలు',
  map: 'మ్యాప్',
  design: 'అక్షరాలు, గుర్తులు',
};
