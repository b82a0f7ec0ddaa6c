import type { Translation } from '../../translation';
import type * as en from '../en/expert';

export const expert: Translation<typeof en.expert> = {
  queue: {
    title: 'కొత్త ప్రశ్నలు',
    heading: 'జవాబు ఇవ్వాల్సినవి',
    order: 'పాతవి ముందు',
    allLanguages: 'అన్ని భాషలు',
    emptyTitle: 'పెండింగ్ ప్రశ్నలు లేవు',
    emptyMessage: 'కొత్త ప్రశ్నలు వాటంతట అవే ఇక్కడ కనిపిస్తాయి.',
    filteredMessage: 'వేరే పంటలు లేదా భాషల్లో ఉండవచ్చు.',
    showAll: 'అన్ని ప్రశ్నలు చూపండి',
  },
  assignments: {
    title: 'నా ప్రశ్నలు',
    emptyTitles: {
      needs_reply: 'ఇవ్వాల్సిన జవాబులు లేవు',
      answered: 'జవాబిచ్చిన ప్రశ్నలు లేవు',
      closed: 'ముగిసిన ప్రశ్నలు లేవు',
    },
    emptyMessage: 'మీరు తీసుకున్న ప్రశ్నలు ఇక్కడ కనిపిస్తాయి.',
    openQueue: 'కొత్త ప్రశ్నలు చూడండి',
  },
  statuses: {
    open: 'కొత్తది',
    needs_reply: 'జవాబివ్వాలి',
    answered: 'జవాబిచ్చారు',
    closed: 'ముగిసింది',
  },
  photoCount_one: '{{count, number}} ఫోటో',
  photoCount_other: '{{count, number}} ఫోటోలు',
  thread: {
    conversation: 'సంభాషణ',
    plotDetails: 'మడి వివరాలు',
    claim: 'ఈ ప్రశ్న తీసుకోండి',
    release: 'తిరిగి ఇవ్వండి',
    reply: 'మీ జవాబు రాయండి',
    claimDeadline: '{{time}} లోపు జవాబివ్వండి, లేకపోతే ఇది కొత్త ప్రశ్నల్లోకి తిరిగి వెళ్తుంది.',
  },
  plot: {
    missingTitle: 'మడి వివరాలు లేవు',
    missingMessage: 'ఈ ప్రశ్నకు మడి జోడించలేదు. కావలసిన వివరాలు రైతును అడగండి.',
    stageDay: '{{stage}}, {{day}}వ రోజు',
    transplanting: 'నాట్లు',
    activities: 'ఇటీవలి పనులు',
    noActivities: 'రైతు ఏ పనీ నమోదు చేయలేదు.',
    alerts: 'ఇటీవలి హెచ్చరికలు',
    noAlerts: 'ఈ మడికి హెచ్చరికలు లేవు.',
    noReadings: 'ఈ పొలానికి సెన్సార్ రీడింగులు లేవు.',
  },
};
