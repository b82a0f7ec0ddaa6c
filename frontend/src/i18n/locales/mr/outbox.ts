import type { Translation } from '../../translation';
import type * as en from '../en/outbox';

export const outbox: Translation<typeof en.outbox> = {
  title: 'पाठवायचे बदल',
  explanation: 'हे तुमच्या फोनमध्ये सुरक्षित आहेत. नेटवर्क आल्यावर आपोआप पाठवले जातील.',
  emptyTitle: 'सर्व काही पाठवले आहे',
  emptyMessage: 'नेटवर्क नसताना सेव्ह केलेल्या नोंदी इथे थांबतात.',
  sendNow: 'आत्ता पाठवा',
  correct: 'दुरुस्त करा',
  discard: 'सोडून द्या',
  discardTitle: 'हा बदल सोडून द्यायचा?',
  discardMessage: 'तो फोनमधून पुसला जाईल आणि पाठवला जाणार नाही.',
  deletion: 'हटवायचे आहे',
  photo: 'प्रश्नाचा फोटो',
  entities: {
    users: 'तुमची माहिती',
    farms: 'शेत',
    plots: 'पिकाचा प्लॉट',
    tasks: 'दिनदर्शिकेतील काम',
    activities: 'काम किंवा खर्च',
    alerts: 'सूचना',
    questions: 'प्रश्न',
    messages: 'संदेश',
  },
};
