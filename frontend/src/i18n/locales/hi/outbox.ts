import type { Translation } from '../../translation';
import type * as en from '../en/outbox';

export const outbox: Translation<typeof en.outbox> = {
  title: 'बिना भेजे बदलाव',
  explanation: 'ये आपके फ़ोन में सुरक्षित हैं। नेटवर्क आने पर अपने आप चले जाएँगे।',
  emptyTitle: 'सब कुछ भेज दिया गया है',
  emptyMessage: 'बिना नेटवर्क के जो सेव करेंगे, वह यहाँ दिखेगा।',
  sendNow: 'अभी भेजें',
  correct: 'ठीक करें',
  discard: 'छोड़ दें',
  discardTitle: 'यह बदलाव छोड़ दें?',
  discardMessage: 'यह फ़ोन से मिट जाएगा और भेजा नहीं जाएगा।',
  deletion: 'हटाना है',
  photo: 'सवाल की फ़ोटो',
  entities: {
    users: 'आपकी जानकारी',
    farms: 'खेत',
    plots: 'फसल का प्लॉट',
    tasks: 'कैलेंडर का काम',
    activities: 'काम या खर्च',
    alerts: 'सूचना',
    questions: 'सवाल',
    messages: 'संदेश',
  },
};
