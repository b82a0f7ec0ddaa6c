import type { DemoVideo } from './types';

/** Model-written videos that concern every crop, in several languages. */
export const GENERAL_VIDEOS: DemoVideo[] = [
  {
    id: 'soil-moisture-by-hand',
    cropIds: [],
    coverDrawing: 'irrigation-drip',
    slideDrawings: ['soil-black', 'soil-loam', 'irrigation-drip'],
    texts: [
      {
        lang: 'en',
        title: 'Check soil moisture by hand',
        paragraphs: [
          'Dig near the roots and take a handful of soil.',
          'Squeeze it. If it holds as a ball, it is still moist.',
          'If it crumbles, it is time to water.',
        ],
      },
      {
        lang: 'hi',
        title: 'हाथ से मिट्टी की नमी जाँचें',
        paragraphs: [
          'जड़ों के पास खोदकर मुट्ठी भर मिट्टी लें।',
          'उसे दबाएँ। लड्डू बन जाए, तो नमी अभी है।',
          'मिट्टी बिखर जाए, तो पानी दें।',
        ],
      },
      {
        lang: 'mr',
        title: 'हाताने मातीतील ओलावा तपासा',
        paragraphs: [
          'मुळांजवळ खणून मूठभर माती घ्या.',
          'ती दाबा. गोळा झाला, तर ओलावा अजून आहे.',
          'माती भुरभुरीत पडली, तर पाणी द्या.',
        ],
      },
      {
        lang: 'te',
        title: 'చేతితో నేలలో తేమ చూడండి',
        paragraphs: [
          'వేర్ల దగ్గర తవ్వి పిడికెడు మట్టి తీసుకోండి.',
          'దాన్ని నొక్కండి. ముద్దగా నిలిస్తే తేమ ఇంకా ఉంది.',
          'పొడిగా రాలిపోతే నీరు పెట్టండి.',
        ],
      },
      {
        lang: 'gu',
        title: 'હાથથી જમીનનો ભેજ તપાસો',
        paragraphs: [
          'મૂળ પાસે ખોદીને મુઠ્ઠીભર માટી લો.',
          'તેને દબાવો. લાડુ વળે તો ભેજ હજી છે.',
          'માટી વેરાઈ જાય તો પાણી આપો.',
        ],
      },
      {
        lang: 'kn',
        title: 'ಕೈಯಿಂದ ಮಣ್ಣಿನ ತೇವಾಂಶ ನೋಡಿ',
        paragraphs: [
          'ಬೇರಿನ ಬಳಿ ಅಗೆದು ಒಂದು ಹಿಡಿ ಮಣ್ಣು ತೆಗೆದುಕೊಳ್ಳಿ.',
          'ಅದನ್ನು ಒತ್ತಿ. ಉಂಡೆಯಾದರೆ ತೇವಾಂಶ ಇನ್ನೂ ಇದೆ.',
          'ಪುಡಿಯಾಗಿ ಉದುರಿದರೆ ನೀರು ಕೊಡಿ.',
        ],
      },
    ],
  },
  {
    id: 'pump-flow-with-a-drum',
    cropIds: [],
    coverDrawing: 'irrigation-sprinkler',
    slideDrawings: ['irrigation-flood', 'irrigation-sprinkler', 'logo'],
    texts: [
      {
        lang: 'en',
        title: 'Measure your pump with a drum',
        paragraphs: [
          'Run the pump into an empty 200-litre drum.',
          'Count the seconds until it is full.',
          '40 seconds means 300 litres a minute.',
        ],
      },
      {
        lang: 'hi',
        title: 'ड्रम से पंप का पानी नापें',
        paragraphs: [
          'पंप से 200 लीटर का खाली ड्रम भरें।',
          'भरने में लगे सेकंड गिनें।',
          '40 सेकंड यानी हर मिनट 300 लीटर।',
        ],
      },
      {
        lang: 'mr',
        title: 'ड्रमने पंपाचे पाणी मोजा',
        paragraphs: [
          'पंपाने 200 लिटरचा रिकामा ड्रम भरा.',
          'तो भरायला लागलेले सेकंद मोजा.',
          '40 सेकंद म्हणजे मिनिटाला 300 लिटर.',
        ],
      },
    ],
  },
];
