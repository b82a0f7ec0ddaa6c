import type { Translation } from '../../translation';
import type * as en from '../en/questions';

export const questions: Translation<typeof en.questions> = {
  heroTitle: 'पिकाची काळजी वाटते?',
  heroMessage: 'तज्ज्ञांना फोटो पाठवा.',
  ask: 'तज्ज्ञांना विचारा',
  listTitle: 'तुमचे प्रश्न',
  openCount: '{{openCount}} चालू, मर्यादा {{limit}}',
  steps: {
    title: 'हे कसे चालते',
    photo: {
      title: 'फोटो काढा',
      detail: 'रोगट पान किंवा कीड जवळून दाखवा.',
    },
    write: {
      title: 'जे दिसते ते लिहा',
      detail: 'तुमच्या भाषेत लिहा.',
    },
    answer: {
      title: 'उत्तर मिळवा',
      detail: 'तज्ज्ञांचे उत्तर आल्यावर आम्ही कळवू.',
    },
  },
  states: {
    open: 'उत्तर यायचे आहे',
    claimed: 'तज्ज्ञ पाहत आहेत',
    answered: 'उत्तर मिळाले',
    closed: 'बंद',
  },
  form: {
    plot: 'प्रश्न कोणत्या प्लॉटचा आहे?',
    otherCrop: 'दुसरे पीक',
    text: 'तुमचा प्रश्न',
    textPlaceholder: 'काय दिसते आहे, आणि कधीपासून?',
    privacy:
      'तज्ज्ञांना तुमचे नाव, जिल्हा आणि निवडलेल्या प्लॉटची कामे, सूचना व सेन्सरच्या नोंदी दिसतात. त्यांना तुमचा मोबाइल नंबर दिसत नाही.',
    submit: 'प्रश्न पाठवा',
    showOpenQuestions: 'चालू प्रश्न पाहा',
  },
  photos: {
    label: 'फोटो ({{limit}} पर्यंत)',
    camera: 'कॅमेरा',
    gallery: 'गॅलरी',
    cameraDenied: 'कॅमेऱ्याची परवानगी नाही. गॅलरीतून फोटो निवडा.',
    addFailed: 'हा फोटो जोडता आला नाही. दुसरा निवडा.',
    name: 'फोटो {{number}}',
    remove: 'फोटो {{number}} हटवा',
    zoomIn: 'मोठा करा',
    zoomOut: 'लहान करा',
  },
  thread: {
    title: 'प्रश्न',
    you: 'तुम्ही',
    message: 'संदेश लिहा',
    send: 'पाठवा',
    close: 'प्रश्न बंद करा',
    closeTitle: 'हा प्रश्न बंद करायचा?',
    closeMessage: 'तुम्हाला तो वाचता येईल, पण कोणालाही नवा संदेश पाठवता येणार नाही.',
    confirmClose: 'हो, बंद करा',
    queued: 'फोनमध्ये सेव्ह केला आहे. नेटवर्क मिळताच पाठवला जाईल.',
  },
};
