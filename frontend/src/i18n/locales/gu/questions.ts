import type { Translation } from '../../translation';
import type * as en from '../en/questions';

export const questions: Translation<typeof en.questions> = {
  heroTitle: 'પાકની ચિંતા છે?',
  heroMessage: 'નિષ્ણાતને ફોટો મોકલો.',
  ask: 'નિષ્ણાતને પૂછો',
  listTitle: 'તમારા પ્રશ્નો',
  openCount: '{{openCount}} ચાલુ, મર્યાદા {{limit}}',
  steps: {
    title: 'આ કેવી રીતે ચાલે છે',
    photo: {
      title: 'ફોટો પાડો',
      detail: 'રોગવાળું પાન કે જીવાત નજીકથી બતાવો.',
    },
    write: {
      title: 'જે દેખાય છે તે લખો',
      detail: 'તમારી ભાષામાં લખો.',
    },
    answer: {
      title: 'જવાબ મેળવો',
      detail: 'નિષ્ણાતનો જવાબ આવશે ત્યારે અમે જણાવીશું.',
    },
  },
  states: {
    open: 'નિષ્ણાતની રાહ',
    claimed: 'નિષ્ણાત જોઈ રહ્યા છે',
    answered: 'જવાબ મળ્યો',
    closed: 'બંધ',
  },
  form: {
    plot: 'પ્રશ્ન કયા પ્લોટનો છે?',
    otherCrop: 'બીજો પાક',
    text: 'તમારો પ્રશ્ન',
    textPlaceholder: 'શું દેખાય છે, અને ક્યારથી?',
    privacy:
      'નિષ્ણાતને તમારું નામ, જિલ્લો અને પસંદ કરેલા પ્લોટનાં કામ, સૂચનાઓ અને સેન્સરનાં રીડિંગ દેખાય છે. તમારો મોબાઇલ નંબર દેખાતો નથી.',
    submit: 'પ્રશ્ન મોકલો',
    showOpenQuestions: 'ચાલુ પ્રશ્નો જુઓ',
  },
  photos: {
    label: 'ફોટા ({{limit}} સુધી)',
    camera: 'કેમેરા',
    gallery: 'ગેલેરી',
    cameraDenied: 'કેમેરાની પરવાનગી નથી. ગેલેરીમાંથી ફોટા પસંદ કરો.',
    addFailed: 'આ ફોટો ઉમેરી શકાયો નહીં. બીજો પસંદ કરો.',
    name: 'ફોટો {{number}}',
    remove: 'ફોટો {{number}} કાઢી નાખો',
    zoomIn: 'મોટો કરો',
    zoomOut: 'નાનો કરો',
  },
  thread: {
    title: 'પ્રશ્ન',
    you: 'તમે',
    message: 'સંદેશ લખો',
    send: 'મોકલો',
    close: 'પ્રશ્ન બંધ કરો',
    closeTitle: 'આ પ્રશ્ન બંધ કરવો છે?',
    closeMessage: 'તમે તે વાંચી શકશો, પણ કોઈ નવો સંદેશ મોકલી શકશે નહીં.',
    confirmClose: 'હા, બંધ કરો',
    queued: 'ફોનમાં સેવ છે. નેટવર્ક મળતાં જ મોકલાશે.',
  },
};
