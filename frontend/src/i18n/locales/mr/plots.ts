import type { Translation } from '../../translation';
import type * as en from '../en/plots';

export const plots: Translation<typeof en.plots> = {
  add: 'पिकाचा प्लॉट जोडा',
  edit: 'प्लॉटमध्ये बदल करा',
  save: 'प्लॉट सेव्ह करा',
  added: 'प्लॉट सेव्ह झाला. त्याची दिनदर्शिका तयार आहे.',
  sowingDate: 'पेरणीची तारीख',
  transplantingDate: 'लागवडीची तारीख',
  largerThanFarm: 'हे संपूर्ण शेतापेक्षा ({{area}}) जास्त आहे. एकदा तपासा.',
  irrigationMethod: 'सिंचन पद्धत',
  soil: 'माती',
  lastWatering: 'शेवटचे पाणी किंवा चांगला पाऊस',
  atSowing: 'पीक लावताना',
  anotherDay: 'किंवा वेगळा दिवस',
  optionalDetails: 'हवी तर आणखी माहिती द्या',
  name: 'प्लॉटचे नाव',
  pumpFlowHint: 'लिटर प्रति मिनिट. यावरून पंप किती वेळ चालवायचा ते कळते.',
  hasProbe: 'मातीचा सेन्सर याच प्लॉटमध्ये आहे',
  hasProbeHint: 'नसल्यास पाण्याचा सल्ला अंदाजावरून मिळेल.',
  hasSoilCard: 'माझ्याकडे जमीन आरोग्य पत्रिका आहे',
  hasSoilCardHint: 'खताची मात्रा तुमच्या मातीनुसार ठरेल.',
  nutrients: {
    nitrogen: 'नत्र (N)',
    phosphorus: 'स्फुरद (P)',
    potassium: 'पालाश (K)',
  },
  ratings: {
    low: 'कमी',
    medium: 'मध्यम',
    high: 'जास्त',
  },
  notSown: 'अजून लावलेले नाही',
  irrigationHint: 'पाणी कधी आणि किती द्यायचे',
  calendarHint: 'दर आठवड्याची कामे',
  trackerHint: 'केलेली कामे आणि खर्च',
  delete: 'प्लॉट हटवा',
};

export const deletion: Translation<typeof en.deletion> = {
  title: '“{{name}}” हटवायचे?',
  message: 'हे परत मिळणार नाही.',
  contents: 'यासोबत हेही जाईल:',
  done: '“{{name}}” हटवले.',
  plots_one: '{{count, number}} प्लॉट',
  plots_other: '{{count, number}} प्लॉट',
  tasks_one: 'दिनदर्शिकेतील {{count, number}} काम',
  tasks_other: 'दिनदर्शिकेतील {{count, number}} कामे',
  activities_one: 'काम किंवा खर्चाची {{count, number}} नोंद',
  activities_other: 'काम आणि खर्चाच्या {{count, number}} नोंदी',
  alerts_one: '{{count, number}} सूचना',
  alerts_other: '{{count, number}} सूचना',
};
