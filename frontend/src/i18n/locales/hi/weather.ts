import type { Translation } from '../../translation';
import type * as en from '../en/weather';

export const skyConditions: Translation<typeof en.skyConditions> = {
  sunny: 'धूप',
  clear_night: 'साफ़ आसमान',
  partly_cloudy: 'हल्के बादल',
  cloudy: 'बादल',
  light_rain: 'हल्की बारिश',
  rain: 'बारिश',
  heavy_rain: 'भारी बारिश',
  windy: 'तेज़ हवा',
};

export const weather: Translation<typeof en.weather> = {
  rainChance: 'बारिश की संभावना',
  rainChanceValue: 'बारिश की संभावना {{chance}}',
  rainSoFar: 'अब तक बारिश',
  windUnit: 'किमी/घंटा',
  windValue: 'हवा {{speed}}',
  highest: 'अधिकतम',
  lowest: 'न्यूनतम',
  temperatureRange: 'न्यूनतम {{min}}, अधिकतम {{max}}',
  temperature: 'तापमान',
  measured: 'आपके मौसम केंद्र की रीडिंग',
  nextHours: 'अगले 24 घंटे',
  tapDay: 'जानकारी के लिए दिन चुनें',
  previousDay: 'पिछला दिन',
  nextDay: 'अगला दिन',
  hourlyRain: 'हर घंटे की बारिश',
  hourByHour: 'हर घंटे का मौसम',
  outdated: 'यह पूर्वानुमान 12 घंटे से ज़्यादा पुराना है। हो सकता है मौसम बदल गया हो।',
  outdatedTag: 'पुराना पूर्वानुमान',
  short: '{{time}} बजे के बाद का पूर्वानुमान अभी नहीं है।',
  noCurrentHour: 'इस घंटे का पूर्वानुमान नहीं है।',
  missingTitle: 'अभी पूर्वानुमान नहीं है',
  missingMessage: 'इस खेत का मौसम मिलते ही यहाँ दिखेगा।',
  unsyncedTitle: 'मौसम जल्द दिखेगा',
  unsyncedMessage: 'यह खेत आपके फ़ोन में सेव है। नेटवर्क मिलते ही इसका मौसम दिखेगा।',
  dayTitle: 'दिन का मौसम',
  windLabel: 'हवा (किमी/घंटा)',
  attribution: 'मौसम की जानकारी: {{source}}',
};

export const spraying: Translation<typeof en.spraying> = {
  doNotSpray: 'छिड़काव न करें',
  except: 'सिर्फ़ {{windows}} कर सकते हैं',
  window: '{{start}} से {{end}} बजे तक',
  good: 'छिड़काव का अच्छा समय',
  noWindow: 'छिड़काव का अच्छा समय नहीं है',
  explanations: {
    rain: 'बारिश से दवा धुल जाती है।',
    wind: 'हवा से दवा उड़ जाती है।',
    suitable: 'हवा धीमी है और बारिश की संभावना कम है।',
    windows_ended: 'आज का अच्छा समय निकल गया। अगले दिन का मौसम देखें।',
    rain_chance_unknown: 'बारिश की संभावना पता नहीं है। छिड़काव से पहले आसमान देखें।',
    no_window: 'बिना तेज़ हवा और बारिश के लगातार दो घंटे नहीं मिलेंगे।',
  },
};
