import type { Translation } from '../../translation';
import type * as en from '../en/questions';

export const questions: Translation<typeof en.questions> = {
  heroTitle: 'పంటకు సమస్య ఉందా?',
  heroMessage: 'నిపుణులకు ఫోటో పంపండి.',
  ask: 'నిపుణులను అడగండి',
  listTitle: 'మీ ప్రశ్నలు',
  openCount: '{{openCount}} పెండింగ్, పరిమితి {{limit}}',
  steps: {
    title: 'ఇది ఎలా పనిచేస్తుంది',
    photo: {
      title: 'ఫోటో తీయండి',
      detail: 'తెగులు సోకిన ఆకును లేదా పురుగును దగ్గరగా చూపండి.',
    },
    write: {
      title: 'కనిపించింది రాయండి',
      detail: 'మీ భాషలోనే రాయండి.',
    },
    answer: {
      title: 'జవాబు పొందండి',
      detail: 'నిపుణులు జవాబు ఇవ్వగానే తెలియజేస్తాం.',
    },
  },
  states: {
    open: 'జవాబు రావాలి',
    claimed: 'నిపుణులు చూస్తున్నారు',
    answered: 'జవాబు వచ్చింది',
    closed: 'ముగిసింది',
  },
  form: {
    plot: 'ఏ మడి గురించి?',
    otherCrop: 'వేరే పంట',
    text: 'మీ ప్రశ్న',
    textPlaceholder: 'ఏం కనిపిస్తోంది, ఎప్పటి నుంచి?',
    privacy:
      'నిపుణులకు మీ పేరు, జిల్లా, ఎంచుకున్న మడి పనులు, హెచ్చరికలు, సెన్సార్ రీడింగులు కనిపిస్తాయి. మీ మొబైల్ నంబర్ కనిపించదు.',
    submit: 'ప్రశ్న పంపండి',
    showOpenQuestions: 'పెండింగ్ ప్రశ్నలు చూడండి',
  },
  photos: {
    label: 'ఫోటోలు ({{limit}} వరకు)',
    camera: 'కెమెరా',
    gallery: 'గ్యాలరీ',
    cameraDenied: 'కెమెరాకు అనుమతి లేదు. గ్యాలరీ నుంచి ఫోటోలు ఎంచుకోండి.',
    addFailed: 'ఈ ఫోటోను జోడించలేకపోయాం. వేరేది ఎంచుకోండి.',
    name: 'ఫోటో {{number}}',
    remove: 'ఫోటో {{number}} తొలగించండి',
    zoomIn: 'పెద్దది చేయండి',
    zoomOut: 'చిన్నది చేయండి',
  },
  thread: {
    title: 'ప్రశ్న',
    you: 'మీరు',
    message: 'సందేశం రాయండి',
    send: 'పంపండి',
    close: 'ప్రశ్నను ముగించండి',
    closeTitle: 'ఈ ప్రశ్నను ముగించాలా?',
    closeMessage: 'మీరు చదవవచ్చు, కానీ ఎవరూ కొత్త సందేశం పంపలేరు.',
    confirmClose: 'అవును, ముగించండి',
    queued: 'మీ ఫోన్‌లో సేవ్ అయింది. సిగ్నల్ రాగానే పంపుతాం.',
  },
};
