import type { Translation } from '../../translation';
import type * as en from '../en/questions';

export const questions: Translation<typeof en.questions> = {
  heroTitle: 'फसल की चिंता है?',
  heroMessage: 'विशेषज्ञ को फ़ोटो भेजें।',
  ask: 'विशेषज्ञ से पूछें',
  listTitle: 'आपके सवाल',
  openCount: '{{openCount}} खुले, सीमा {{limit}}',
  steps: {
    title: 'यह कैसे काम करता है',
    photo: {
      title: 'फ़ोटो लें',
      detail: 'बीमार पत्ता या कीट पास से दिखाएँ।',
    },
    write: {
      title: 'जो दिख रहा है, लिखें',
      detail: 'अपनी भाषा में लिखें।',
    },
    answer: {
      title: 'जवाब पाएँ',
      detail: 'विशेषज्ञ का जवाब आने पर हम बताएँगे।',
    },
  },
  states: {
    open: 'विशेषज्ञ का इंतज़ार',
    claimed: 'विशेषज्ञ देख रहे हैं',
    answered: 'जवाब मिला',
    closed: 'बंद',
  },
  form: {
    plot: 'सवाल किस प्लॉट का है?',
    otherCrop: 'दूसरी फसल',
    text: 'आपका सवाल',
    textPlaceholder: 'क्या दिख रहा है, और कब से?',
    privacy:
      'विशेषज्ञ आपका नाम, ज़िला और चुने हुए प्लॉट के काम, सूचनाएँ और सेंसर की रीडिंग देखते हैं। उन्हें आपका मोबाइल नंबर नहीं दिखता।',
    submit: 'सवाल भेजें',
    showOpenQuestions: 'खुले सवाल देखें',
  },
  photos: {
    label: 'फ़ोटो ({{limit}} तक)',
    camera: 'कैमरा',
    gallery: 'गैलरी',
    cameraDenied: 'कैमरे की अनुमति नहीं है। गैलरी से फ़ोटो चुनें।',
    addFailed: 'यह फ़ोटो नहीं जुड़ सकी। दूसरी चुनें।',
    name: 'फ़ोटो {{number}}',
    remove: 'फ़ोटो {{number}} हटाएँ',
    zoomIn: 'बड़ा करें',
    zoomOut: 'छोटा करें',
  },
  thread: {
    title: 'सवाल',
    you: 'आप',
    message: 'संदेश लिखें',
    send: 'भेजें',
    close: 'सवाल बंद करें',
    closeTitle: 'यह सवाल बंद करें?',
    closeMessage: 'आप इसे पढ़ सकेंगे, पर कोई नया संदेश नहीं भेज सकेगा।',
    confirmClose: 'हाँ, बंद करें',
    queued: 'फ़ोन में सेव है। नेटवर्क मिलते ही भेज दिया जाएगा।',
  },
};
