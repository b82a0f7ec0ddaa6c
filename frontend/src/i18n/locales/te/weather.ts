import type { Translation } from '../../translation';
import type * as en from '../en/weather';

export const skyConditions: Translation<typeof en.skyConditions> = {
  sunny: 'ఎండ',
  clear_night: 'నిర్మల ఆకాశం',
  partly_cloudy: 'కొద్దిగా మబ్బులు',
  cloudy: 'మబ్బులు',
  light_rain: 'తేలికపాటి వర్షం',
  rain: 'వర్షం',
  heavy_rain: 'భారీ వర్షం',
  windy: 'బలమైన గాలి',
};

export const weather: Translation<typeof en.weather> = {
  rainChance: 'వర్షం అవకాశం',
  rainChanceValue: 'వర్షం అవకాశం {{chance}}',
  rainSoFar: 'పడిన వర్షం',
  windUnit: 'కి.మీ/గంట',
  windValue: 'గాలి {{speed}}',
  highest: 'గరిష్ఠం',
  lowest: 'కనిష్ఠం',
  temperatureRange: 'కనిష్ఠం {{min}}, గరిష్ఠం {{max}}',
  temperature: 'ఉష్ణోగ్రత',
  measured: 'మీ కేంద్రం రీడింగ్',
  nextHours: 'రాబోయే 24 గంటలు',
  tapDay: 'వివరాలకు రోజు ఎంచుకోండి',
  previousDay: 'మునుపటి రోజు',
  nextDay: 'తర్వాతి రోజు',
  hourlyRain: 'గంట గంటకు వర్షం',
  hourByHour: 'గంట గంటకు వాతావరణం',
  outdated: 'ఈ సూచన 12 గంటల కంటే పాతది. వాతావరణం మారి ఉండవచ్చు.',
  outdatedTag: 'పాత సూచన',
  short: '{{time}} తర్వాత ఇంకా సూచన లేదు.',
  noCurrentHour: 'ఈ గంటకు వాతావరణ సూచన లేదు.',
  missingTitle: 'ఇంకా సూచన లేదు',
  missingMessage: 'ఈ పొలం వాతావరణం అందగానే ఇక్కడ కనిపిస్తుంది.',
  unsyncedTitle: 'వాతావరణం త్వరలో కనిపిస్తుంది',
  unsyncedMessage: 'ఈ పొలం మీ ఫోన్‌లో సేవ్ అయింది. సిగ్నల్ రాగానే దీని వాతావరణం కనిపిస్తుంది.',
  dayTitle: 'రోజు వాతావరణం',
  windLabel: 'గాలి (కి.మీ/గంట)',
  attribution: 'వాతావరణ సమాచారం: {{source}}',
};

export const spraying: Translation<typeof en.spraying> = {
  doNotSpray: 'పిచికారీ చేయవద్దు',
  except: '{{windows}} మాత్రమే చేయవచ్చు',
  window: '{{start}} నుంచి {{end}} వరకు',
  good: 'పిచికారీకి మంచి సమయం',
  noWindow: 'పిచికారీకి మంచి సమయం లేదు',
  explanations: {
    rain: 'వర్షానికి మందు కొట్టుకుపోతుంది.',
    wind: 'గాలికి మందు ఎగిరిపోతుంది.',
    suitable: 'గాలి తక్కువ, వర్షం అవకాశం కూడా తక్కువ.',
    windows_ended: 'ఈరోజు మంచి సమయం దాటిపోయింది. రేపటి వాతావరణం చూడండి.',
    rain_chance_unknown: 'వర్షం అవకాశం తెలియదు. పిచికారీకి ముందు ఆకాశం చూడండి.',
    no_window: 'గాలి, వర్షం లేని వరుస రెండు గంటలు సూచనలో లేవు.',
  },
};
