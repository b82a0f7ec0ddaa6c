import type { Translation } from '../../translation';
import type * as en from '../en/station';

export const charts: Translation<typeof en.charts> = {
  noValues: 'આ સમયનું કોઈ રીડિંગ નથી',
};

export const station: Translation<typeof en.station> = {
  shortName: 'હવામાન કેન્દ્ર',
  notLinked: 'જોડેલું નથી',
  status: {
    online: 'ચાલુ છે',
    stale: 'રીડિંગ જૂનું',
    offline: 'બંધ છે',
  },
  lastSeen: 'છેલ્લો સંપર્ક: {{age}}',
  neverSeen: 'હજી કોઈ રીડિંગ નથી',
  notices: {
    delayed: 'કેન્દ્રનું રીડિંગ મોડું છે. 2 કલાક સુધી ન આવે તો સલાહ ફક્ત આગાહી પરથી બનશે.',
    forecastOnly: 'આ રીડિંગ જૂનું છે. નવું આવે ત્યાં સુધી સલાહ ફક્ત આગાહી પરથી બનશે.',
    offline: 'કેન્દ્રની બેટરી અને સિગ્નલ તપાસો. નવું રીડિંગ આવે ત્યાં સુધી સલાહ ફક્ત આગાહી પરથી બનશે.',
    neverSeen: 'કેન્દ્ર ચાલુ કરો. પહેલું રીડિંગ આવે ત્યાં સુધી સલાહ ફક્ત આગાહી પરથી બનશે.',
    unconfirmed: 'ફોન નવું રીડિંગ લાવી શક્યો નથી. કેન્દ્ર કદાચ ચાલુ હોય.',
  },
  probeFault:
    'જમીનનું સેન્સર લગભગ શૂન્ય બતાવે છે. તે જમીનમાં છે અને વાયર બરાબર છે તે જુઓ. પિયતની સલાહ હાલ આગાહી પરથી બનશે.',
  rainToday: 'આજનો વરસાદ',
  scaleMaximum: '/ {{max}}',
  belowRefillPoint: 'લઘુતમ સ્તરથી ઓછો',
  enoughMoisture: 'ભેજ પૂરતો છે',
  chart: {
    period: 'સમયગાળો',
    '24h': '24 કલાક',
    '7d': '7 દિવસ',
    label: 'ચાર્ટ: {{sensor}}, {{period}}',
    refillPoint: 'લઘુતમ સ્તર {{value}}',
    rainDepth: 'કુલ {{depth}}',
    endsAt: 'આ ચાર્ટ {{time}} સુધીનો છે.',
  },
  link: {
    title: 'તમારું હવામાન કેન્દ્ર જોડો',
    benefit: 'તે જમીન, પાન અને વરસાદ માપે છે. તેથી સલાહ વધુ સચોટ મળે છે.',
    serial: 'કેન્દ્રનો સીરિયલ નંબર',
    serialHint: 'કેન્દ્રના લેબલ પરથી ડેશ (-) સાથે લખો.',
    optional: 'કેન્દ્ર નથી? તો પણ આગાહી પરથી સલાહ મળશે.',
    needsNetwork: 'જોડવા માટે ઇન્ટરનેટ જોઈએ.',
    submit: 'કેન્દ્ર જોડો',
    done: 'કેન્દ્ર જોડાઈ ગયું',
  },
  unlink: {
    action: 'કેન્દ્ર અલગ કરો',
    title: 'આ કેન્દ્ર અલગ કરવું છે?',
    message: 'આ ખેતરની સલાહ ફક્ત આગાહી પરથી બનશે. કેન્દ્ર પછી ફરી જોડી શકાશે.',
    confirm: 'અલગ કરો',
    done: 'કેન્દ્ર અલગ થઈ ગયું',
  },
};
