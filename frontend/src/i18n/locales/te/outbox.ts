import type { Translation } from '../../translation';
import type * as en from '../en/outbox';

export const outbox: Translation<typeof en.outbox> = {
  title: 'పంపాల్సిన మార్పులు',
  explanation: 'ఇవి మీ ఫోన్‌లో భద్రంగా ఉన్నాయి. సిగ్నల్ రాగానే వాటంతట అవే వెళ్తాయి.',
  emptyTitle: 'అన్నీ పంపేశాం',
  emptyMessage: 'సిగ్నల్ లేనప్పుడు సేవ్ చేసినవి ఇక్కడ ఉంటాయి.',
  sendNow: 'ఇప్పుడే పంపండి',
  correct: 'సరిచేయండి',
  discard: 'వదిలేయండి',
  discardTitle: 'ఈ మార్పును వదిలేయాలా?',
  discardMessage: 'ఇది ఫోన్ నుంచి పోతుంది, ఇక పంపము.',
  deletion: 'తొలగించాలి',
  photo: 'ప్రశ్న ఫోటో',
  entities: {
    users: 'మీ వివరాలు',
    farms: 'పొలం',
    plots: 'పంట మడి',
    tasks: 'క్యాలెండర్ పని',
    activities: 'పని లేదా ఖర్చు',
    alerts: 'హెచ్చరిక',
    questions: 'ప్రశ్న',
    messages: 'సందేశం',
  },
};
