import type { Translation } from '../../translation';
import type * as en from '../en/plots';

export const plots: Translation<typeof en.plots> = {
  add: 'పంట మడిని జోడించండి',
  edit: 'మడిని మార్చండి',
  save: 'మడిని సేవ్ చేయండి',
  added: 'మడి సేవ్ అయింది. దాని క్యాలెండర్ సిద్ధం.',
  sowingDate: 'విత్తిన తేదీ',
  transplantingDate: 'నాట్ల తేదీ',
  largerThanFarm: 'ఇది మొత్తం పొలం ({{area}}) కంటే ఎక్కువ. ఒకసారి చూడండి.',
  irrigationMethod: 'నీరు పెట్టే పద్ధతి',
  soil: 'నేల',
  lastWatering: 'చివరి తడి లేదా మంచి వర్షం',
  atSowing: 'పంట వేసిన రోజు',
  anotherDay: 'లేదా వేరే రోజు',
  optionalDetails: 'కావాలంటే మరిన్ని వివరాలు',
  name: 'మడి పేరు',
  pumpFlowHint: 'నిమిషానికి లీటర్లలో. మోటారు ఎంతసేపు నడపాలో దీనితో తెలుస్తుంది.',
  hasProbe: 'నేల సెన్సార్ ఈ మడిలోనే ఉంది',
  hasProbeHint: 'లేకపోతే నీటి సలహా వాతావరణ సూచన ఆధారంగా వస్తుంది.',
  hasSoilCard: 'నా దగ్గర భూసార కార్డు ఉంది',
  hasSoilCardHint: 'ఎరువు మోతాదు మీ నేలకు తగినట్టు ఉంటుంది.',
  nutrients: {
    nitrogen: 'నత్రజని (N)',
    phosphorus: 'భాస్వరం (P)',
    potassium: 'పొటాష్ (K)',
  },
  ratings: {
    low: 'తక్కువ',
    medium: 'మధ్యస్థం',
    high: 'ఎక్కువ',
  },
  notSown: 'పంట ఇంకా వేయలేదు',
  irrigationHint: 'నీరు ఎప్పుడు, ఎంత పెట్టాలి',
  calendarHint: 'ప్రతి వారం చేయాల్సిన పనులు',
  trackerHint: 'చేసిన పనులు, ఖర్చు',
  delete: 'మడిని తొలగించండి',
};

export const deletion: Translation<typeof en.deletion> = {
  title: '“{{name}}” తొలగించాలా?',
  message: 'దీన్ని తిరిగి పొందలేరు.',
  contents: 'దీనితో పాటు ఇవీ పోతాయి:',
  done: '“{{name}}” తొలగించాం.',
  plots_one: '{{count, number}} మడి',
  plots_other: '{{count, number}} మడులు',
  tasks_one: '{{count, number}} క్యాలెండర్ పని',
  tasks_other: '{{count, number}} క్యాలెండర్ పనులు',
  activities_one: '{{count, number}} పని లేదా ఖర్చు నమోదు',
  activities_other: '{{count, number}} పని, ఖర్చు నమోదులు',
  alerts_one: '{{count, number}} హెచ్చరిక',
  alerts_other: '{{count, number}} హెచ్చరికలు',
};
