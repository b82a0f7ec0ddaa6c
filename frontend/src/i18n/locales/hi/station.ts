import type { Translation } from '../../translation';
import type * as en from '../en/station';

export const charts: Translation<typeof en.charts> = {
  noValues: 'इस समय की कोई रीडिंग नहीं है',
};

export const station: Translation<typeof en.station> = {
  shortName: 'मौसम केंद्र',
  notLinked: 'जुड़ा नहीं',
  status: {
    online: 'चालू है',
    stale: 'रीडिंग पुरानी',
    offline: 'बंद है',
  },
  lastSeen: 'आखिरी संपर्क: {{age}}',
  neverSeen: 'अभी कोई रीडिंग नहीं',
  notices: {
    delayed: 'केंद्र की रीडिंग आने में देर है। 2 घंटे तक न आए, तो सलाह सिर्फ़ पूर्वानुमान से बनेगी।',
    forecastOnly: 'यह रीडिंग पुरानी है। नई आने तक सलाह सिर्फ़ पूर्वानुमान से बनेगी।',
    offline: 'केंद्र की बैटरी और सिग्नल जाँचें। नई रीडिंग आने तक सलाह सिर्फ़ पूर्वानुमान से बनेगी।',
    neverSeen: 'केंद्र चालू करें। पहली रीडिंग आने तक सलाह सिर्फ़ पूर्वानुमान से बनेगी।',
    unconfirmed: 'फ़ोन नई रीडिंग नहीं ला सका। हो सकता है केंद्र चालू हो।',
  },
  probeFault:
    'मिट्टी का सेंसर लगभग शून्य दिखा रहा है। देखें कि वह मिट्टी में है और तार ठीक है। सिंचाई की सलाह अभी पूर्वानुमान से बनेगी।',
  rainToday: 'आज की बारिश',
  scaleMaximum: '/ {{max}}',
  belowRefillPoint: 'न्यूनतम स्तर से कम',
  enoughMoisture: 'नमी काफ़ी है',
  chart: {
    period: 'अवधि',
    '24h': '24 घंटे',
    '7d': '7 दिन',
    label: 'चार्ट: {{sensor}}, {{period}}',
    refillPoint: 'न्यूनतम स्तर {{value}}',
    rainDepth: 'कुल {{depth}}',
    endsAt: 'यह चार्ट {{time}} बजे तक का है।',
  },
  link: {
    title: 'अपना मौसम केंद्र जोड़ें',
    benefit: 'यह मिट्टी की नमी, पत्तों का गीलापन और बारिश नापता है। इससे सलाह और सही मिलती है।',
    serial: 'केंद्र का सीरियल नंबर',
    serialHint: 'केंद्र के लेबल से देखकर लिखें, डैश (-) के साथ।',
    optional: 'केंद्र नहीं है? फिर भी पूर्वानुमान से सलाह मिलेगी।',
    needsNetwork: 'जोड़ने के लिए इंटरनेट चाहिए।',
    submit: 'केंद्र जोड़ें',
    done: 'केंद्र जुड़ गया',
  },
  unlink: {
    action: 'केंद्र अलग करें',
    title: 'यह केंद्र अलग करें?',
    message: 'इस खेत की सलाह सिर्फ़ पूर्वानुमान से बनेगी। केंद्र बाद में फिर जोड़ सकते हैं।',
    confirm: 'अलग करें',
    done: 'केंद्र अलग हो गया',
  },
};
