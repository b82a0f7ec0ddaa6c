import type { TaskDefinition, Translations } from '../definitions';

export const WEIGH_DOSE_STEP: Translations = {
  en: 'Weigh out the fertiliser shown for this plot. Mix it only just before use.',
  hi: 'इस प्लॉट के लिए बताई गई खाद तौल लें। डालने से ठीक पहले ही मिलाएँ।',
  mr: 'या प्लॉटसाठी दाखवलेले खत मोजून घ्या. देण्याच्या वेळीच एकत्र करा.',
  te: 'ఈ మడికి చూపిన ఎరువును తూచి తీసుకోండి. వేసేటప్పుడు మాత్రమే కలపండి.',
  gu: 'આ પ્લોટ માટે બતાવેલું ખાતર જોખી લો. આપતી વખતે જ ભેગું કરો.',
  kn: 'ಈ ತಾಕಿಗೆ ತೋರಿಸಿದ ಗೊಬ್ಬರವನ್ನು ತೂಕ ಮಾಡಿ. ಹಾಕುವಾಗಲೇ ಬೆರೆಸಿ.',
};

export const BAND_PLACEMENT_STEP: Translations = {
  en: 'Drill it 2 inches beside and below the seed. Fertiliser that touches seed burns the sprout.',
  hi: 'खाद बीज से 2 इंच बगल में और नीचे डालें। बीज से लगी खाद अंकुर जला देती है।',
  mr: 'खत बियांच्या 2 इंच बाजूला आणि खाली पेरा. बियांना खत लागले तर मोड जळतो.',
  te: 'ఎరువును విత్తనానికి 2 అంగుళాలు పక్కగా, కిందగా వేయండి. విత్తనానికి తగిలితే మొలక మాడుతుంది.',
  gu: 'ખાતર બીજથી 2 ઇંચ બાજુમાં અને નીચે ઓરો. બીજને ખાતર અડે તો અંકુર બળી જાય.',
  kn: 'ಗೊಬ್ಬರವನ್ನು ಬೀಜದಿಂದ 2 ಇಂಚು ಪಕ್ಕ ಮತ್ತು ಕೆಳಗೆ ಹಾಕಿ. ಬೀಜಕ್ಕೆ ತಾಗಿದರೆ ಮೊಳಕೆ ಸುಡುತ್ತದೆ.',
};

export const WATER_AFTER_DOSE_STEP: Translations = {
  en: 'Water lightly afterwards. On rainfed land, apply only when rain has wetted the soil.',
  hi: 'बाद में हल्का पानी दें। बारानी खेत में खाद तभी डालें जब बारिश से मिट्टी नम हो।',
  mr: 'नंतर हलके पाणी द्या. कोरडवाहू शेतात पावसाची ओल असतानाच खत द्या.',
  te: 'తర్వాత తేలికపాటి తడి ఇవ్వండి. వర్షాధార పొలంలో వానకు నేల తడిసినప్పుడే ఎరువు వేయండి.',
  gu: 'પછી હળવું પાણી આપો. બિનપિયત ખેતરમાં વરસાદનો ભેજ હોય ત્યારે જ ખાતર આપો.',
  kn: 'ನಂತರ ಹಗುರವಾಗಿ ನೀರು ಕೊಡಿ. ಮಳೆಯಾಶ್ರಿತ ಹೊಲದಲ್ಲಿ ಮಳೆಯ ತೇವ ಇದ್ದಾಗ ಮಾತ್ರ ಗೊಬ್ಬರ ಹಾಕಿ.',
};

export const BASAL_DOSE: TaskDefinition = {
  guidanceId: 'basal-dose',
  category: 'nutrient',
  activityType: 'fertilising',
  titles: {
    en: 'Apply fertiliser at sowing',
    hi: 'बुवाई के साथ खाद डालें',
    mr: 'पेरणीसोबत खत द्या',
    te: 'విత్తేటప్పుడు ఎరువు వేయండి',
    gu: 'પાયાનું ખાતર આપો',
    kn: 'ಬಿತ್ತನೆಯೊಂದಿಗೆ ಗೊಬ್ಬರ ಹಾಕಿ',
  },
  steps: [
    {
      en: 'Before sowing, mix about 4 tonnes of well-rotted dung manure an acre into the soil.',
      hi: 'बुवाई से पहले प्रति एकड़ करीब 4 टन सड़ी गोबर खाद मिट्टी में मिलाएँ।',
      mr: 'पेरणीआधी एकरी सुमारे 4 टन चांगले कुजलेले शेणखत मातीत मिसळा.',
      te: 'విత్తే ముందు ఎకరాకు సుమారు 4 టన్నుల బాగా చివికిన పశువుల ఎరువు నేలలో కలపండి.',
      gu: 'વાવણી પહેલાં એકરે આશરે 4 ટન કોહવાયેલું છાણિયું ખાતર જમીનમાં ભેળવો.',
      kn: 'ಬಿತ್ತುವ ಮೊದಲು ಎಕರೆಗೆ ಸುಮಾರು 4 ಟನ್ ಕಳಿತ ಕೊಟ್ಟಿಗೆ ಗೊಬ್ಬರವನ್ನು ಮಣ್ಣಿಗೆ ಬೆರೆಸಿ.',
    },
    WEIGH_DOSE_STEP,
    BAND_PLACEMENT_STEP,
  ],
};

export const LEGUME_BASAL_DOSE: TaskDefinition = {
  guidanceId: 'legume-basal-dose',
  category: 'nutrient',
  activityType: 'fertilising',
  titles: {
    en: 'Apply all fertiliser at sowing',
    hi: 'पूरी खाद बुवाई पर डालें',
    mr: 'सर्व खत पेरणीलाच द्या',
    te: 'ఎరువంతా విత్తేటప్పుడే వేయండి',
    gu: 'બધું ખાતર પાયામાં આપો',
    kn: 'ಎಲ್ಲ ಗೊಬ್ಬರ ಬಿತ್ತುವಾಗಲೇ ಹಾಕಿ',
  },
  steps: [
    WEIGH_DOSE_STEP,
    BAND_PLACEMENT_STEP,
    {
      en: 'Give no urea later. The small pink knots on the roots make nitrogen for this crop.',
      hi: 'बाद में यूरिया न डालें। जड़ों की छोटी गुलाबी गाँठें इस फसल के लिए नाइट्रोजन बनाती हैं।',
      mr: 'नंतर युरिया देऊ नका. मुळांवरील लहान गुलाबी गाठी या पिकाला नत्र पुरवतात.',
      te: 'తర్వాత యూరియా వేయవద్దు. వేర్లపై ఉండే చిన్న గులాబీ బుడిపెలే ఈ పంటకు నత్రజని ఇస్తాయి.',
      gu: 'પછીથી યુરિયા ન આપો. મૂળ પરની નાની ગુલાબી ગાંઠો આ પાકને નાઇટ્રોજન આપે છે.',
      kn: 'ನಂತರ ಯೂರಿಯಾ ಹಾಕಬೇಡಿ. ಬೇರಿನ ಸಣ್ಣ ಗುಲಾಬಿ ಗಂಟುಗಳೇ ಈ ಬೆಳೆಗೆ ಸಾರಜನಕ ಕೊಡುತ್ತವೆ.',
    },
  ],
};

export const TRANSPLANT_BASAL_DOSE: TaskDefinition = {
  guidanceId: 'transplant-basal-dose',
  category: 'nutrient',
  activityType: 'fertilising',
  titles: {
    en: 'Apply fertiliser before planting',
    hi: 'रोपाई से पहले खाद डालें',
    mr: 'लागवडीआधी खत द्या',
    te: 'నాటే ముందు ఎరువు వేయండి',
    gu: 'રોપણી પહેલાં ખાતર આપો',
    kn: 'ನಾಟಿಗೆ ಮೊದಲು ಗೊಬ್ಬರ ಹಾಕಿ',
  },
  steps: [
    {
      en: 'Mix 6 to 8 tonnes of well-rotted dung manure an acre into the beds. Fresh dung brings grubs.',
      hi: 'क्यारियों में प्रति एकड़ 6 से 8 टन सड़ी गोबर खाद मिलाएँ। कच्चे गोबर से सफ़ेद लट आती है।',
      mr: 'वाफ्यांत एकरी 6 ते 8 टन कुजलेले शेणखत मिसळा. कच्च्या शेणाने हुमणी येते.',
      te: 'మడుల్లో ఎకరాకు 6 నుంచి 8 టన్నుల చివికిన పశువుల ఎరువు కలపండి. పచ్చి పేడతో వేరు పురుగు వస్తుంది.',
      gu: 'ક્યારામાં એકરે 6 થી 8 ટન કોહવાયેલું છાણિયું ખાતર ભેળવો. કાચા છાણથી મુંડા આવે છે.',
      kn: 'ಮಡಿಗಳಿಗೆ ಎಕರೆಗೆ 6 ರಿಂದ 8 ಟನ್ ಕಳಿತ ಕೊಟ್ಟಿಗೆ ಗೊಬ್ಬರ ಬೆರೆಸಿ. ಹಸಿ ಸಗಣಿಯಿಂದ ಗೊಣ್ಣೆ ಹುಳು ಬರುತ್ತದೆ.',
    },
    WEIGH_DOSE_STEP,
    {
      en: 'Spread it along the planting rows and mix it 4 inches deep. Leave no lumps near the roots.',
      hi: 'खाद रोपाई की कतारों में फैलाकर 4 इंच गहराई तक मिलाएँ। जड़ों के पास डले न छोड़ें।',
      mr: 'खत लागवडीच्या ओळींत पसरून 4 इंच खोल मिसळा. मुळांजवळ खताचे खडे राहू देऊ नका.',
      te: 'నాటే సాళ్లలో ఎరువు చల్లి 4 అంగుళాల లోతుకు కలపండి. వేర్ల దగ్గర గడ్డలు ఉండనివ్వవద్దు.',
      gu: 'ખાતર રોપણીની હારમાં પાથરી 4 ઇંચ ઊંડે ભેળવો. મૂળ પાસે ગાંગડા ન રહેવા દો.',
      kn: 'ನಾಟಿ ಸಾಲುಗಳಲ್ಲಿ ಗೊಬ್ಬರ ಹರಡಿ 4 ಇಂಚು ಆಳಕ್ಕೆ ಬೆರೆಸಿ. ಬೇರಿನ ಬಳಿ ಗೊಬ್ಬರದ ಹೆಂಟೆ ಬಿಡಬೇಡಿ.',
    },
  ],
};

export const SIDE_DRESSING_STEP: Translations = {
  en: 'Put the fertiliser shown for this plot 4 inches from the stems. Cover it with soil.',
  hi: 'इस प्लॉट के लिए बताई गई खाद तने से 4 इंच दूर डालें। उसे मिट्टी से ढक दें।',
  mr: 'या प्लॉटसाठी दाखवलेले खत खोडापासून 4 इंच दूर द्या. ते मातीने झाका.',
  te: 'ఈ మడికి చూపిన ఎరువును మొదలుకు 4 అంగుళాల దూరంలో వేయండి. మట్టితో కప్పండి.',
  gu: 'આ પ્લોટ માટે બતાવેલું ખાતર થડથી 4 ઇંચ દૂર આપો. તેને માટીથી ઢાંકી દો.',
  kn: 'ಈ ತಾಕಿಗೆ ತೋರಿಸಿದ ಗೊಬ್ಬರವನ್ನು ಬುಡದಿಂದ 4 ಇಂಚು ದೂರ ಹಾಕಿ. ಮಣ್ಣಿನಿಂದ ಮುಚ್ಚಿ.',
};

export const BEFORE_TOP_DRESSING_STEP: Translations = {
  en: 'Remove weeds first, or they will take the fertiliser. Wait if heavy rain is forecast.',
  hi: 'पहले खरपतवार निकालें, वरना खाद वही खा जाएँगे। भारी बारिश का अनुमान हो तो रुकें।',
  mr: 'आधी तण काढा, नाहीतर खत तणच खाईल. मुसळधार पावसाचा अंदाज असेल तर थांबा.',
  te: 'ముందు కలుపు తీయండి, లేకపోతే ఎరువును అదే తింటుంది. భారీ వర్ష సూచన ఉంటే ఆగండి.',
  gu: 'પહેલાં નીંદણ કાઢો, નહીંતર ખાતર એ જ ખાઈ જશે. ભારે વરસાદની આગાહી હોય તો થોભો.',
  kn: 'ಮೊದಲು ಕಳೆ ತೆಗೆಯಿರಿ, ಇಲ್ಲದಿದ್ದರೆ ಗೊಬ್ಬರ ಕಳೆಯ ಪಾಲಾಗುತ್ತದೆ. ಭಾರಿ ಮಳೆಯ ಮುನ್ಸೂಚನೆ ಇದ್ದರೆ ಕಾಯಿರಿ.',
};

export const TOP_DRESSING: TaskDefinition = {
  guidanceId: 'top-dressing',
  category: 'nutrient',
  activityType: 'fertilising',
  titles: {
    en: 'Give the next fertiliser dose',
    hi: 'खड़ी फसल में खाद डालें',
    mr: 'खताचा पुढचा हप्ता द्या',
    te: 'పైపాటు ఎరువు వేయండి',
    gu: 'પૂર્તિ ખાતર આપો',
    kn: 'ಮೇಲುಗೊಬ್ಬರ ಕೊಡಿ',
  },
  steps: [BEFORE_TOP_DRESSING_STEP, SIDE_DRESSING_STEP, WATER_AFTER_DOSE_STEP],
};

export const LAST_TOP_DRESSING: TaskDefinition = {
  guidanceId: 'last-top-dressing',
  category: 'nutrient',
  activityType: 'fertilising',
  titles: {
    en: 'Give the last fertiliser dose',
    hi: 'खाद की आखिरी खुराक दें',
    mr: 'खताचा शेवटचा हप्ता द्या',
    te: 'చివరి దఫా ఎరువు వేయండి',
    gu: 'ખાતરનો છેલ્લો હપ્તો આપો',
    kn: 'ಕೊನೆಯ ಕಂತಿನ ಗೊಬ್ಬರ ಕೊಡಿ',
  },
  steps: [
    SIDE_DRESSING_STEP,
    WATER_AFTER_DOSE_STEP,
    {
      en: 'Give no more urea after this. Extra urea brings pests and delays ripening.',
      hi: 'इसके बाद और यूरिया न डालें। ज़्यादा यूरिया से कीट बढ़ते हैं और फसल देर से पकती है।',
      mr: 'यानंतर युरिया देऊ नका. जास्त युरियाने कीड वाढते आणि पीक उशिरा तयार होते.',
      te: 'దీని తర్వాత యూరియా వేయవద్దు. యూరియా ఎక్కువైతే పురుగు పెరుగుతుంది, పంట ఆలస్యమవుతుంది.',
      gu: 'આ પછી યુરિયા ન આપો. વધુ યુરિયાથી જીવાત વધે છે અને પાક મોડો પાકે છે.',
      kn: 'ಇದರ ನಂತರ ಯೂರಿಯಾ ಹಾಕಬೇಡಿ. ಯೂರಿಯಾ ಹೆಚ್ಚಾದರೆ ಕೀಟ ಹೆಚ್ಚುತ್ತದೆ, ಬೆಳೆ ತಡವಾಗಿ ಮಾಗುತ್ತದೆ.',
    },
  ],
};

export const BROADCAST_TOP_DRESSING: TaskDefinition = {
  guidanceId: 'broadcast-top-dressing',
  category: 'nutrient',
  activityType: 'fertilising',
  titles: {
    en: 'Spread urea',
    hi: 'यूरिया डालें',
    mr: 'युरिया द्या',
    te: 'యూరియా చల్లండి',
    gu: 'યુરિયા આપો',
    kn: 'ಯೂರಿಯಾ ಹಾಕಿ',
  },
  steps: [
    BEFORE_TOP_DRESSING_STEP,
    {
      en: 'When the dew has dried, spread the urea shown for this plot evenly. It burns wet leaves.',
      hi: 'ओस सूखने पर इस प्लॉट के लिए बताया गया यूरिया बराबर बिखेरें। पत्ते गीले हों तो यूरिया से जल जाते हैं।',
      mr: 'दव सुकल्यावर या प्लॉटसाठी दाखवलेला युरिया सारखा पसरा. ओल्या पानांवर पडला तर पाने करपतात.',
      te: 'మంచు ఆరాక ఈ మడికి చూపిన యూరియాను సమానంగా చల్లండి. తడి ఆకులపై పడితే అవి మాడుతాయి.',
      gu: 'ઝાકળ સુકાય પછી આ પ્લોટ માટે બતાવેલું યુરિયા એકસરખું પૂંખો. પાન ભીનાં હોય તો યુરિયાથી બળી જાય છે.',
      kn: 'ಇಬ್ಬನಿ ಆರಿದ ಮೇಲೆ ಈ ತಾಕಿಗೆ ತೋರಿಸಿದ ಯೂರಿಯಾವನ್ನು ಸಮನಾಗಿ ಎರಚಿ. ಒದ್ದೆ ಎಲೆಗೆ ಬಿದ್ದರೆ ಎಲೆ ಸುಡುತ್ತದೆ.',
    },
    WATER_AFTER_DOSE_STEP,
  ],
};

export const RHIZOBIUM_STEP: Translations = {
  en: 'Coat the seed with the Rhizobium culture made for this crop, as its packet says. Dry it in the shade and sow the same day.',
  hi: 'इस फसल का राइज़ोबियम कल्चर पैकेट पर लिखे अनुसार बीज पर लगाएँ। छाया में सुखाकर उसी दिन बोएँ।',
  mr: 'या पिकाचे रायझोबियम जिवाणू खत पाकिटावर लिहिल्याप्रमाणे बियाण्याला चोळा. सावलीत सुकवून त्याच दिवशी पेरा.',
  te: 'ఈ పంటకు తగిన రైజోబియం కల్చర్ ప్యాకెట్ మీద చెప్పినట్లు విత్తనానికి పట్టించండి. నీడలో ఆరబెట్టి అదే రోజు విత్తండి.',
  gu: 'આ પાકના રાઇઝોબિયમ કલ્ચરનો પેકેટ પર લખ્યા મુજબ બીજને પટ આપો. છાંયે સૂકવી તે જ દિવસે વાવો.',
  kn: 'ಈ ಬೆಳೆಯ ರೈಜೋಬಿಯಂ ಅನ್ನು ಪೊಟ್ಟಣದಲ್ಲಿ ಹೇಳಿದಂತೆ ಬೀಜಕ್ಕೆ ಲೇಪಿಸಿ. ನೆರಳಿನಲ್ಲಿ ಒಣಗಿಸಿ ಅದೇ ದಿನ ಬಿತ್ತಿ.',
};
