import type { Translation } from '../../translation';
import type * as en from '../en/station';

export const charts: Translation<typeof en.charts> = {
  noValues: 'या काळातील नोंदी नाहीत',
};

export const station: Translation<typeof en.station> = {
  shortName: 'हवामान केंद्र',
  notLinked: 'जोडलेले नाही',
  status: {
    online: 'चालू आहे',
    stale: 'नोंदी जुन्या',
    offline: 'बंद आहे',
  },
  lastSeen: 'शेवटचा संपर्क: {{age}}',
  neverSeen: 'अजून नोंद आलेली नाही',
  notices: {
    delayed: 'केंद्राची नोंद यायला उशीर झाला आहे. 2 तास नोंद न आल्यास सल्ला फक्त अंदाजावरून मिळेल.',
    forecastOnly: 'या नोंदी जुन्या आहेत. नवी नोंद येईपर्यंत सल्ला फक्त अंदाजावरून मिळेल.',
    offline: 'केंद्राची बॅटरी आणि सिग्नल तपासा. नवी नोंद येईपर्यंत सल्ला फक्त अंदाजावरून मिळेल.',
    neverSeen: 'केंद्र चालू करा. पहिली नोंद येईपर्यंत सल्ला फक्त अंदाजावरून मिळेल.',
    unconfirmed: 'फोनला नव्या नोंदी आणता आल्या नाहीत. केंद्र कदाचित चालू असेल.',
  },
  probeFault:
    'मातीचा सेन्सर जवळपास शून्य दाखवतो आहे. तो मातीत आहे का आणि वायर नीट आहे का ते पाहा. सिंचनाचा सल्ला सध्या अंदाजावरून मिळेल.',
  rainToday: 'आजचा पाऊस',
  scaleMaximum: '/ {{max}}',
  belowRefillPoint: 'किमान पातळीच्या खाली',
  enoughMoisture: 'ओलावा पुरेसा आहे',
  chart: {
    period: 'कालावधी',
    '24h': '24 तास',
    '7d': '7 दिवस',
    label: 'आलेख: {{sensor}}, {{period}}',
    now: 'आता',
    refillPoint: 'किमान पातळी {{value}}',
    rainDepth: 'एकूण {{depth}}',
    endsAt: 'हा आलेख {{time}} पर्यंतचा आहे.',
  },
  link: {
    title: 'तुमचे हवामान केंद्र जोडा',
    benefit: 'ते माती, पाने आणि पावसाची नोंद घेते. त्यामुळे सल्ला अधिक अचूक मिळतो.',
    serial: 'केंद्राचा सिरियल नंबर',
    serialHint: 'केंद्रावरील लेबल पाहून डॅशसह (-) लिहा.',
    optional: 'केंद्र नाही? तरीही अंदाजावरून सल्ला मिळेल.',
    needsNetwork: 'जोडण्यासाठी इंटरनेट लागते.',
    submit: 'केंद्र जोडा',
    done: 'केंद्र जोडले',
  },
  unlink: {
    action: 'केंद्र वेगळे करा',
    title: 'हे केंद्र वेगळे करायचे?',
    message: 'या शेताचा सल्ला फक्त अंदाजावरून मिळेल. केंद्र नंतर पुन्हा जोडता येईल.',
    confirm: 'वेगळे करा',
    done: 'केंद्र वेगळे केले',
  },
};
