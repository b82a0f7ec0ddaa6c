import type { Translation } from '../../translation';
import type * as en from '../en/outbox';

export const outbox: Translation<typeof en.outbox> = {
  title: 'મોકલવાના ફેરફાર',
  explanation: 'આ તમારા ફોનમાં સલામત છે. નેટવર્ક આવતાં આપમેળે મોકલાઈ જશે.',
  emptyTitle: 'બધું મોકલાઈ ગયું છે',
  emptyMessage: 'નેટવર્ક વગર સેવ કરેલી નોંધો અહીં રહે છે.',
  sendNow: 'હમણાં મોકલો',
  correct: 'સુધારો',
  discard: 'છોડી દો',
  discardTitle: 'આ ફેરફાર છોડી દેવો છે?',
  discardMessage: 'તે ફોનમાંથી ભૂંસાઈ જશે અને મોકલાશે નહીં.',
  deletion: 'કાઢવાનું છે',
  photo: 'પ્રશ્નનો ફોટો',
  entities: {
    users: 'તમારી વિગતો',
    farms: 'ખેતર',
    plots: 'પાકનો પ્લોટ',
    tasks: 'કેલેન્ડરનું કામ',
    activities: 'કામ કે ખર્ચ',
    alerts: 'સૂચના',
    questions: 'પ્રશ્ન',
    messages: 'સંદેશ',
  },
};
