import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  notifications: 'यांचे नोटिफिकेशन पाठवा',
  notificationsHint: 'यादीत सर्व सूचना नेहमी दिसतील.',
  callCare: 'मदतीसाठी कॉल करा',
  account: 'खाते',
  about: 'ॲपविषयी',
  version: 'आवृत्ती {{version}}',
  signOut: 'लॉग आउट करा',
  signOutTitle: 'या फोनमधून लॉग आउट करायचे?',
  signOutMessage: 'पुन्हा लॉग इन करण्यासाठी मेसेजमधील कोड लागेल.',
  unsentWarning_one:
    '{{count, number}} बदल अजून पाठवलेला नाही. याच फोनवर पुन्हा लॉग इन केल्यावरच तो जाईल.',
  unsentWarning_other:
    '{{count, number}} बदल अजून पाठवलेले नाहीत. याच फोनवर पुन्हा लॉग इन केल्यावरच ते जातील.',
  deleteAccount: 'माझे खाते हटवा',
  deleteTitle: 'खाते कायमचे हटवायचे?',
  deleteMessage: 'तुमची माहिती, शेते, खर्च, प्रश्न आणि फोटो पुसले जातील. ते परत मिळणार नाहीत.',
};

export const credits: Translation<typeof en.credits> = {
  disclaimer:
    'भाषांतर आणि पीक सल्ला एआय मॉडेलने लिहिला आहे. कृषी शास्त्रज्ञांनी तो अजून तपासलेला नाही. शंका असल्यास तज्ज्ञांना विचारा.',
  title: 'आभार',
  forecast: 'हवामानाचा अंदाज',
  water: 'पिकांची पाण्याची गरज',
  crops: 'पिकांची आकडेवारी',
  map: 'नकाशा',
  design: 'अक्षरे आणि चिन्हे',
};
