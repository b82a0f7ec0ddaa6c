import type { Translation } from '../../translation';
import type * as en from '../en/weather';

export const skyConditions: Translation<typeof en.skyConditions> = {
  sunny: 'स्वच्छ ऊन',
  clear_night: 'स्वच्छ आकाश',
  partly_cloudy: 'थोडे ढगाळ',
  cloudy: 'ढगाळ',
  light_rain: 'हलका पाऊस',
  rain: 'पाऊस',
  heavy_rain: 'मुसळधार पाऊस',
  windy: 'जोराचा वारा',
};

export const weather: Translation<typeof en.weather> = {
  rainChance: 'पावसाची शक्यता',
  rainChanceValue: 'पावसाची शक्यता {{chance}}',
  rainSoFar: 'आतापर्यंत पाऊस',
  windUnit: 'किमी/तास',
  windValue: 'वारा {{speed}}',
  highest: 'कमाल',
  lowest: 'किमान',
  temperatureRange: 'किमान {{min}}, कमाल {{max}}',
  temperature: 'तापमान',
  measured: 'तुमच्या हवामान केंद्राची नोंद',
  nextHours: 'पुढील 24 तास',
  tapDay: 'माहितीसाठी दिवस निवडा',
  previousDay: 'मागील दिवस',
  nextDay: 'पुढील दिवस',
  hourlyRain: 'दर तासाचा पाऊस',
  hourByHour: 'दर तासाचे हवामान',
  outdated: 'हा अंदाज 12 तासांपेक्षा जुना आहे. हवामान बदललेले असू शकते.',
  outdatedTag: 'जुना अंदाज',
  short: '{{time}} वाजल्यानंतरचा अंदाज अजून आलेला नाही.',
  noCurrentHour: 'या तासाचा अंदाज नाही.',
  missingTitle: 'अजून अंदाज नाही',
  missingMessage: 'या शेताचे हवामान मिळताच इथे दिसेल.',
  unsyncedTitle: 'हवामान लवकरच दिसेल',
  unsyncedMessage: 'हे शेत तुमच्या फोनमध्ये सेव्ह आहे. नेटवर्क मिळताच त्याचे हवामान दिसेल.',
  dayTitle: 'दिवसाचे हवामान',
  windLabel: 'वारा (किमी/तास)',
  attribution: 'हवामानाची माहिती: {{source}}',
};

export const spraying: Translation<typeof en.spraying> = {
  doNotSpray: 'फवारणी करू नका',
  except: 'फक्त {{windows}} या वेळेत चालेल',
  window: '{{start}} ते {{end}}',
  good: 'फवारणीसाठी योग्य वेळ',
  noWindow: 'फवारणीसाठी योग्य वेळ नाही',
  explanations: {
    rain: 'पावसाने औषध धुऊन जाते.',
    wind: 'वाऱ्याने औषध उडून जाते.',
    suitable: 'वारा मंद आहे आणि पावसाची शक्यता कमी आहे.',
    windows_ended: 'आजची योग्य वेळ निघून गेली. उद्याचे हवामान पाहा.',
    rain_chance_unknown: 'पावसाची शक्यता माहीत नाही. फवारणीआधी आभाळ पाहा.',
    no_window: 'वारा आणि पाऊस नसलेले सलग दोन तास मिळणार नाहीत.',
  },
};
