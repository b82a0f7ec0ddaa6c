import type { DemoItem } from './types';

/** Model-written articles on lasting practice. None reports an event. */
export const DEMO_ARTICLES: DemoItem[] = [
  {
    id: 'clean-cotton-picking',
    cropIds: ['cotton'],
    texts: [
      {
        lang: 'en',
        title: 'Clean picking earns more for cotton',
        paragraphs: [
          'Start after the dew has dried. Pick only fully open bolls, from the bottom of the plant upward.',
          'Use cloth bags. Plastic threads, hair and dry leaves lower the grade.',
          'Keep stained cotton apart. Dry the rest on a clean sheet in the shade before you store it.',
        ],
      },
      {
        lang: 'hi',
        title: 'साफ़ चुनाई से कपास का भाव बेहतर',
        paragraphs: [
          'ओस सूखने के बाद चुनाई शुरू करें। सिर्फ़ पूरे खुले टिंडे चुनें, पौधे में नीचे से ऊपर की ओर।',
          'कपड़े की थैली लें। प्लास्टिक के धागे, बाल और सूखे पत्ते भाव घटाते हैं।',
          'दागी कपास अलग रखें। बाकी को साफ़ चादर पर छाया में सुखाकर रखें।',
        ],
      },
      {
        lang: 'mr',
        title: 'स्वच्छ वेचणीने कापसाला चांगला भाव',
        paragraphs: [
          'दव सुकल्यावर वेचणी सुरू करा. फक्त पूर्ण उमललेली बोंडे खालून वर वेचा.',
          'कापडी पिशवी वापरा. प्लास्टिकचे धागे, केस आणि सुकी पाने यांमुळे प्रत घसरते.',
          'डागी कापूस वेगळा ठेवा. उरलेला कापूस स्वच्छ कापडावर सावलीत वाळवून साठवा.',
        ],
      },
      {
        lang: 'te',
        title: 'శుభ్రంగా ఏరిన పత్తికి మంచి ధర',
        paragraphs: [
          'మంచు ఆరిన తర్వాత ఏరడం మొదలుపెట్టండి. పూర్తిగా విచ్చుకున్న కాయల నుంచే, కింది నుంచి పైకి ఏరండి.',
          'గుడ్డ సంచులు వాడండి. ప్లాస్టిక్ దారాలు, వెంట్రుకలు, ఎండుటాకులు నాణ్యతను తగ్గిస్తాయి.',
          'మరకల పత్తిని వేరుగా ఉంచండి. మిగతాది శుభ్రమైన పట్టాపై నీడలో ఆరబెట్టి నిల్వ చేయండి.',
        ],
      },
      {
        lang: 'gu',
        title: 'ચોખ્ખી વીણીથી કપાસનો સારો ભાવ',
        paragraphs: [
          'ઝાકળ સુકાય પછી વીણી શરૂ કરો. ફક્ત પૂરાં ખૂલેલાં જીંડવાં નીચેથી ઉપર તરફ વીણો.',
          'કાપડની થેલી વાપરો. પ્લાસ્ટિકના દોરા, વાળ અને સૂકાં પાનથી ગુણવત્તા ઘટે છે.',
          'ડાઘવાળો કપાસ અલગ રાખો. બાકીનો ચોખ્ખી ચાદર પર છાંયે સૂકવીને સંઘરો.',
        ],
      },
      {
        lang: 'kn',
        title: 'ಸ್ವಚ್ಛವಾಗಿ ಬಿಡಿಸಿದ ಹತ್ತಿಗೆ ಒಳ್ಳೆಯ ಬೆಲೆ',
        paragraphs: [
          'ಇಬ್ಬನಿ ಆರಿದ ನಂತರ ಬಿಡಿಸಲು ಆರಂಭಿಸಿ. ಪೂರ್ತಿ ಅರಳಿದ ಕಾಯಿಗಳಿಂದ ಮಾತ್ರ, ಕೆಳಗಿನಿಂದ ಮೇಲಕ್ಕೆ ಬಿಡಿಸಿ.',
          'ಬಟ್ಟೆಯ ಚೀಲ ಬಳಸಿ. ಪ್ಲಾಸ್ಟಿಕ್ ದಾರ, ಕೂದಲು ಮತ್ತು ಒಣ ಎಲೆಗಳಿಂದ ಗುಣಮಟ್ಟ ಕಡಿಮೆಯಾಗುತ್ತದೆ.',
          'ಕಲೆಯಾದ ಹತ್ತಿಯನ್ನು ಬೇರೆ ಇಡಿ. ಉಳಿದದ್ದನ್ನು ಸ್ವಚ್ಛ ಬಟ್ಟೆಯ ಮೇಲೆ ನೆರಳಿನಲ್ಲಿ ಒಣಗಿಸಿ ಸಂಗ್ರಹಿಸಿ.',
        ],
      },
    ],
  },
  {
    id: 'drip-line-care',
    cropIds: ['tomato', 'chilli', 'sugarcane'],
    texts: [
      {
        lang: 'en',
        title: 'Keep drip lines from clogging',
        paragraphs: [
          'Wash the filter every week, and more often when the water is muddy. A dirty filter starves the far end of the plot first.',
          'Every two weeks, open the ends of the lines and run the pump until the water comes out clear.',
          'Hold a cup under a dripper at the start of a line for one minute, then under one at its end. If the second cup holds much less, look for a leak, a kink or a blockage.',
        ],
      },
    ],
  },
  {
    id: 'soil-sampling',
    cropIds: [],
    texts: [
      {
        lang: 'en',
        title: 'How to take a soil sample',
        paragraphs: [
          'Take the sample after harvest, before you add manure or fertiliser. Stay away from bunds, trees and manure heaps.',
          'Walk in a zigzag. At 10 to 15 spots, cut a V-shaped hole 15 cm deep and take a thin slice from its side.',
          'Mix the slices and dry them in the shade. Send half a kilo to the soil testing lab, with your name and plot.',
        ],
      },
      {
        lang: 'hi',
        title: 'मिट्टी का नमूना कैसे लें',
        paragraphs: [
          'कटाई के बाद, खाद डालने से पहले नमूना लें। मेड़, पेड़ और खाद के ढेर से दूर रहें।',
          'खेत में आड़े-तिरछे चलें। 10 से 15 जगह V आकार का 15 सेमी गहरा गड्ढा करें और किनारे से पतली परत लें।',
          'सारी मिट्टी मिलाकर छाया में सुखाएँ। आधा किलो मिट्टी अपने और प्लॉट के नाम के साथ जाँच लैब भेजें।',
        ],
      },
      {
        lang: 'mr',
        title: 'मातीचा नमुना कसा घ्यावा',
        paragraphs: [
          'काढणीनंतर, खत टाकण्यापूर्वी नमुना घ्या. बांध, झाडे आणि खताचे ढीग टाळा.',
          'शेतात नागमोडी चाला. 10 ते 15 ठिकाणी V आकाराचा 15 सेमी खोल खड्डा करा आणि कडेचा पातळ थर घ्या.',
          'सर्व माती मिसळून सावलीत वाळवा. अर्धा किलो माती तुमच्या आणि प्लॉटच्या नावासह प्रयोगशाळेत पाठवा.',
        ],
      },
      {
        lang: 'te',
        title: 'మట్టి నమూనా ఎలా తీయాలి',
        paragraphs: [
          'కోత తర్వాత, ఎరువు వేయకముందే నమూనా తీయండి. గట్లు, చెట్లు, ఎరువు కుప్పల దగ్గర తీయవద్దు.',
          'పొలంలో వంకరటింకరగా నడవండి. 10 నుంచి 15 చోట్ల V ఆకారంలో 15 సెం.మీ గుంత తీసి, పక్క నుంచి పలుచని పొర తీసుకోండి.',
          'మట్టిని కలిపి నీడలో ఆరబెట్టండి. అర కిలో మట్టిని మీ పేరు, మడి వివరాలతో పరీక్షా కేంద్రానికి పంపండి.',
        ],
      },
      {
        lang: 'gu',
        title: 'માટીનો નમૂનો કેવી રીતે લેવો',
        paragraphs: [
          'કાપણી પછી, ખાતર નાખતાં પહેલાં નમૂનો લો. શેઢા, ઝાડ અને ખાતરના ઢગલાથી દૂર રહો.',
          'ખેતરમાં વાંકાચૂકા ચાલો. 10 થી 15 જગ્યાએ V આકારનો 15 સેમી ઊંડો ખાડો કરો અને બાજુમાંથી પાતળું પડ લો.',
          'બધી માટી ભેળવીને છાંયે સૂકવો. અડધો કિલો માટી તમારા અને પ્લોટના નામ સાથે પ્રયોગશાળામાં મોકલો.',
        ],
      },
      {
        lang: 'kn',
        title: 'ಮಣ್ಣಿನ ಮಾದರಿ ತೆಗೆಯುವುದು ಹೇಗೆ',
        paragraphs: [
          'ಕೊಯ್ಲಿನ ನಂತರ, ಗೊಬ್ಬರ ಹಾಕುವ ಮೊದಲು ಮಾದರಿ ತೆಗೆಯಿರಿ. ಬದು, ಮರ ಮತ್ತು ಗೊಬ್ಬರದ ರಾಶಿಯ ಬಳಿ ತೆಗೆಯಬೇಡಿ.',
          'ಹೊಲದಲ್ಲಿ ಅಂಕುಡೊಂಕಾಗಿ ನಡೆಯಿರಿ. 10 ರಿಂದ 15 ಕಡೆ V ಆಕಾರದ 15 ಸೆಂಮೀ ಗುಂಡಿ ತೆಗೆದು, ಬದಿಯಿಂದ ತೆಳು ಪದರ ತೆಗೆದುಕೊಳ್ಳಿ.',
          'ಮಣ್ಣನ್ನು ಬೆರೆಸಿ ನೆರಳಿನಲ್ಲಿ ಒಣಗಿಸಿ. ಅರ್ಧ ಕೆಜಿ ಮಣ್ಣನ್ನು ನಿಮ್ಮ ಮತ್ತು ತಾಕಿನ ಹೆಸರಿನೊಂದಿಗೆ ಪ್ರಯೋಗಾಲಯಕ್ಕೆ ಕಳುಹಿಸಿ.',
        ],
      },
    ],
  },
  {
    id: 'onion-storage-advice',
    cropIds: ['onion'],
    texts: [
      {
        lang: 'en',
        title: 'Store onions with less rot',
        paragraphs: [
          'Store only firm, well-cured bulbs with thin, dry necks. Sell cut, doubled and thick-necked bulbs first.',
          'Keep them on a raised, slatted floor with air on every side, under a roof that keeps out sun and rain. Do not heap them higher than 4 to 5 feet.',
          'Check the heap every few weeks. Take out soft and sprouting bulbs before they spoil the others.',
        ],
      },
    ],
  },
  {
    id: 'safe-spraying',
    cropIds: [],
    texts: [
      {
        lang: 'en',
        title: 'Spray safely and waste less',
        paragraphs: [
          'Spray in calm, dry weather, in the morning or late afternoon. Check the app for rain and wind first.',
          'Wear gloves, a mask and long sleeves. Use only the dose on the label. Never clear a nozzle with your mouth.',
          'Bathe with soap afterwards. If you feel dizzy or sick, go to a doctor at once and take the label with you.',
        ],
      },
      {
        lang: 'hi',
        title: 'छिड़काव सावधानी से करें',
        paragraphs: [
          'शांत, सूखे मौसम में सुबह या शाम छिड़काव करें। पहले ऐप में बारिश और हवा देख लें।',
          'दस्ताने, मास्क और पूरी बाँह के कपड़े पहनें। लेबल पर लिखी मात्रा ही लें। नोज़ल कभी मुँह से साफ़ न करें।',
          'बाद में साबुन से नहाएँ। चक्कर या उल्टी आए, तो लेबल लेकर तुरंत डॉक्टर के पास जाएँ।',
        ],
      },
      {
        lang: 'mr',
        title: 'फवारणी काळजीपूर्वक करा',
        paragraphs: [
          'शांत, कोरड्या हवेत सकाळी किंवा संध्याकाळी फवारणी करा. आधी पाऊस आणि वाऱ्याचा अंदाज पाहा.',
          'हातमोजे, मास्क आणि पूर्ण बाह्यांचे कपडे घाला. लेबलवरील मात्राच वापरा. नोझल कधीही तोंडाने साफ करू नका.',
          'नंतर साबणाने आंघोळ करा. चक्कर किंवा मळमळ वाटल्यास लेबल घेऊन लगेच डॉक्टरकडे जा.',
        ],
      },
      {
        lang: 'te',
        title: 'జాగ్రత్తగా పిచికారీ చేయండి',
        paragraphs: [
          'గాలి, వాన లేనప్పుడు ఉదయం లేదా సాయంత్రం పిచికారీ చేయండి. ముందుగా వాతావరణ సూచన చూడండి.',
          'చేతి తొడుగులు, మాస్క్, పొడవు చేతుల చొక్కా వేసుకోండి. లేబుల్ మీది మోతాదే వాడండి. నాజిల్‌ను నోటితో ఊదవద్దు.',
          'తర్వాత సబ్బుతో స్నానం చేయండి. తల తిరిగినా, వాంతి వచ్చినా లేబుల్ తీసుకుని వెంటనే డాక్టర్ దగ్గరకు వెళ్లండి.',
        ],
      },
      {
        lang: 'gu',
        title: 'છંટકાવ સાવચેતીથી કરો',
        paragraphs: [
          'શાંત, સૂકા હવામાનમાં સવારે કે સાંજે છંટકાવ કરો. પહેલાં વરસાદ અને પવનની આગાહી જુઓ.',
          'હાથમોજાં, માસ્ક અને આખી બાંયનાં કપડાં પહેરો. લેબલ પરની માત્રા જ વાપરો. નોઝલ કદી મોંથી સાફ ન કરો.',
          'પછી સાબુથી નહાઓ. ચક્કર કે ઊલટી થાય તો લેબલ લઈને તરત ડૉક્ટર પાસે જાઓ.',
        ],
      },
      {
        lang: 'kn',
        title: 'ಎಚ್ಚರಿಕೆಯಿಂದ ಸಿಂಪಡಿಸಿ',
        paragraphs: [
          'ಗಾಳಿ, ಮಳೆ ಇಲ್ಲದಾಗ ಬೆಳಿಗ್ಗೆ ಅಥವಾ ಸಂಜೆ ಸಿಂಪಡಿಸಿ. ಮೊದಲು ಮುನ್ಸೂಚನೆ ನೋಡಿ.',
          'ಕೈಗವಸು, ಮಾಸ್ಕ್ ಮತ್ತು ಉದ್ದ ತೋಳಿನ ಬಟ್ಟೆ ಧರಿಸಿ. ಲೇಬಲ್ ಮೇಲಿನ ಪ್ರಮಾಣವನ್ನೇ ಬಳಸಿ. ನಾಜಲ್ ಅನ್ನು ಬಾಯಿಯಿಂದ ಊದಬೇಡಿ.',
          'ನಂತರ ಸಾಬೂನಿನಿಂದ ಸ್ನಾನ ಮಾಡಿ. ತಲೆಸುತ್ತು ಅಥವಾ ವಾಂತಿ ಬಂದರೆ ಲೇಬಲ್ ತೆಗೆದುಕೊಂಡು ಕೂಡಲೇ ವೈದ್ಯರ ಬಳಿ ಹೋಗಿ.',
        ],
      },
    ],
  },
  {
    id: 'grain-storage-advice',
    cropIds: ['wheat', 'rice', 'maize'],
    texts: [
      {
        lang: 'en',
        title: 'Dry grain well before you store it',
        paragraphs: [
          'Damp grain heats up, grows mould and draws weevils. Dry it on a clean sheet until a grain cracks between your teeth, and let it cool before you bag it.',
          'Sweep the store and seal its cracks. Never put new grain on top of old.',
          'Stack the bags on planks, away from the walls. Put a hand into a few bags every two weeks: warm or musty grain needs drying again.',
        ],
      },
    ],
  },
  {
    id: 'rhizobium-seed-treatment',
    cropIds: ['soybean', 'chickpea', 'pigeon_pea', 'groundnut'],
    texts: [
      {
        lang: 'en',
        title: 'Let the roots make their own nitrogen',
        paragraphs: [
          'Rhizobium bacteria live in the root nodules of legumes and feed the plant with nitrogen. Each crop needs its own kind, so check the crop and the expiry date on the packet.',
          'Stir the culture into cooled jaggery water and coat the seed gently, after any other seed treatment. Dry it in the shade and sow it the same day.',
          'After five weeks, dig up a plant and cut a nodule open. Pink inside means that it is working.',
        ],
      },
    ],
  },
];
