import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  notifications: 'इनका नोटिफ़िकेशन भेजें',
  notificationsHint: 'सूची में सभी सूचनाएँ हमेशा दिखेंगी।',
  callCare: 'मदद के लिए कॉल करें',
  account: 'खाता',
  about: 'ऐप के बारे में',
  version: 'वर्ज़न {{version}}',
  signOut: 'लॉग आउट करें',
  signOutTitle: 'इस फ़ोन से लॉग आउट करें?',
  signOutMessage: 'फिर लॉग इन करने के लिए मैसेज का कोड लगेगा।',
  unsentWarning_one:
    '{{count, number}} बदलाव अभी भेजा नहीं गया है। वह तभी जाएगा जब आप इसी फ़ोन पर फिर लॉग इन करेंगे।',
  unsentWarning_other:
    '{{count, number}} बदलाव अभी भेजे नहीं गए हैं। वे तभी जाएँगे जब आप इसी फ़ोन पर फिर लॉग इन करेंगे।',
  deleteAccount: 'मेरा खाता हटाएँ',
  deleteTitle: 'खाता हमेशा के लिए हटाएँ?',
  deleteMessage: 'आपकी जानकारी, खेत, खर्च, सवाल और फ़ोटो मिट जाएँगे। वे वापस नहीं आ सकते।',
};

export const credits: Translation<typeof en.credits> = {
  disclaimer:
    'अनुवाद और फसल की सलाह एआई मॉडल ने लिखी है। कृषि वैज्ञानिक ने इन्हें अभी जाँचा नहीं है। शक हो तो विशेषज्ञ से पूछें।',
  title: 'आभार',
  forecast: 'मौसम का पूर्वानुमान',
  water: 'फसलों की पानी की ज़रूरत',
  crops: 'फसलों के आँकड़े',
  map: 'नक्शा',
  design: 'अक्षर और चिह्न',
};
