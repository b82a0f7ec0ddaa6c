import type { Translation } from '../../translation';
import type * as en from '../en/expert';

export const expert: Translation<typeof en.expert> = {
  queue: {
    title: 'नवे प्रश्न',
    heading: 'उत्तराच्या प्रतीक्षेत',
    order: 'जुने आधी',
    allLanguages: 'सर्व भाषा',
    emptyTitle: 'एकही प्रश्न बाकी नाही',
    emptyMessage: 'नवे प्रश्न इथे आपोआप दिसतील.',
    filteredMessage: 'इतर पिकांचे किंवा भाषांमधले प्रश्न असू शकतात.',
    showAll: 'सर्व प्रश्न दाखवा',
  },
  assignments: {
    title: 'माझे प्रश्न',
    emptyTitles: {
      needs_reply: 'एकही उत्तर बाकी नाही',
      answered: 'उत्तर दिलेला एकही प्रश्न नाही',
      closed: 'बंद केलेला एकही प्रश्न नाही',
    },
    emptyMessage: 'तुम्ही घेतलेले प्रश्न इथे दिसतील.',
    openQueue: 'नवे प्रश्न पाहा',
  },
  statuses: {
    open: 'नवा',
    needs_reply: 'उत्तर बाकी',
    answered: 'उत्तर दिले',
    closed: 'बंद',
  },
  photoCount_one: '{{count, number}} फोटो',
  photoCount_other: '{{count, number}} फोटो',
  thread: {
    conversation: 'संवाद',
    plotDetails: 'प्लॉटची माहिती',
    claim: 'हा प्रश्न घ्या',
    release: 'प्रश्न परत करा',
    reply: 'तुमचे उत्तर लिहा',
    claimDeadline: '{{time}} वाजेपर्यंत उत्तर द्या, नाहीतर हा नव्या प्रश्नांत परत जाईल.',
  },
  plot: {
    missingTitle: 'प्लॉटची माहिती नाही',
    missingMessage: 'या प्रश्नाला प्लॉट जोडलेला नाही. हवी ती माहिती शेतकऱ्याला विचारा.',
    stageDay: '{{stage}}, दिवस {{day}}',
    transplanting: 'लागवड',
    activities: 'अलीकडची कामे',
    noActivities: 'शेतकऱ्याने एकही काम नोंदवलेले नाही.',
    alerts: 'अलीकडच्या सूचना',
    noAlerts: 'या प्लॉटसाठी एकही सूचना नाही.',
    noReadings: 'या शेताच्या सेन्सरच्या नोंदी नाहीत.',
  },
};
