import type { Translation } from '../../translation';
import type * as en from '../en/expert';

export const expert: Translation<typeof en.expert> = {
  queue: {
    title: 'नए सवाल',
    heading: 'जवाब का इंतज़ार',
    order: 'पुराने पहले',
    allLanguages: 'सभी भाषाएँ',
    emptyTitle: 'कोई सवाल बाकी नहीं',
    emptyMessage: 'नए सवाल यहाँ अपने आप दिखेंगे।',
    filteredMessage: 'दूसरी फसल या भाषा में सवाल हो सकते हैं।',
    showAll: 'सभी सवाल दिखाएँ',
  },
  assignments: {
    title: 'मेरे सवाल',
    emptyTitles: {
      needs_reply: 'कोई जवाब बाकी नहीं',
      answered: 'जवाब दिया हुआ कोई सवाल नहीं',
      closed: 'कोई बंद सवाल नहीं',
    },
    emptyMessage: 'आप जो सवाल लेंगे, वे यहाँ दिखेंगे।',
    openQueue: 'नए सवाल देखें',
  },
  statuses: {
    open: 'नया',
    needs_reply: 'जवाब बाकी',
    answered: 'जवाब दिया',
    closed: 'बंद',
  },
  photoCount_one: '{{count, number}} फ़ोटो',
  photoCount_other: '{{count, number}} फ़ोटो',
  thread: {
    conversation: 'बातचीत',
    plotDetails: 'प्लॉट की जानकारी',
    claim: 'यह सवाल लें',
    release: 'सवाल लौटाएँ',
    reply: 'अपना जवाब लिखें',
    claimDeadline: '{{time}} बजे तक जवाब दें, नहीं तो यह नए सवालों में लौट जाएगा।',
  },
  plot: {
    missingTitle: 'प्लॉट की जानकारी नहीं है',
    missingMessage: 'इस सवाल से कोई प्लॉट नहीं जुड़ा है। ज़रूरी बातें किसान से पूछें।',
    stageDay: '{{stage}}, दिन {{day}}',
    transplanting: 'रोपाई',
    activities: 'हाल के काम',
    noActivities: 'किसान ने कोई काम दर्ज नहीं किया।',
    alerts: 'हाल की सूचनाएँ',
    noAlerts: 'इस प्लॉट की कोई सूचना नहीं है।',
    noReadings: 'इस खेत के सेंसर की कोई रीडिंग नहीं है।',
  },
};
