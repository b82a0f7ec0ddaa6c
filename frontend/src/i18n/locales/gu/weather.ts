import type { Translation } from '../../translation';
import type * as en from '../en/weather';

export const skyConditions: Translation<typeof en.skyConditions> = {
  sunny: 'તડકો',
  clear_night: 'ચોખ્ખું આકાશ',
  partly_cloudy: 'થોડાં વાદળ',
  cloudy: 'વાદળછાયું',
  light_rain: 'હળવો વરસાદ',
  rain: 'વરસાદ',
  heavy_rain: 'ભારે વરસાદ',
  windy: 'તેજ પવન',
};

export const weather: Translation<typeof en.weather> = {
  rainChance: 'વરસાદની શક્યતા',
  rainChanceValue: 'વરસાદની શક્યતા {{chance}}',
  rainSoFar: 'અત્યાર સુધી વરસાદ',
  windUnit: 'કિમી/કલાક',
  windValue: 'પવન {{speed}}',
  highest: 'મહત્તમ',
  lowest: 'લઘુતમ',
  temperatureRange: 'લઘુતમ {{min}}, મહત્તમ {{max}}',
  temperature: 'તાપમાન',
  measured: 'તમારા હવામાન કેન્દ્રનું રીડિંગ',
  nextHours: 'આવતા 24 કલાક',
  tapDay: 'વિગત માટે દિવસ પસંદ કરો',
  previousDay: 'પાછલો દિવસ',
  nextDay: 'પછીનો દિવસ',
  hourlyRain: 'દર કલાકનો વરસાદ',
  hourByHour: 'દર કલાકનું હવામાન',
  outdated: 'આ આગાહી 12 કલાકથી વધુ જૂની છે. હવામાન બદલાયું હોઈ શકે.',
  outdatedTag: 'જૂની આગાહી',
  short: '{{time}} પછીની આગાહી હજી આવી નથી.',
  noCurrentHour: 'આ કલાકની આગાહી નથી.',
  missingTitle: 'હજી આગાહી નથી',
  missingMessage: 'આ ખેતરનું હવામાન મળતાં જ અહીં દેખાશે.',
  unsyncedTitle: 'હવામાન જલદી દેખાશે',
  unsyncedMessage: 'આ ખેતર તમારા ફોનમાં સેવ છે. નેટવર્ક મળતાં જ તેનું હવામાન દેખાશે.',
  dayTitle: 'દિવસનું હવામાન',
  windLabel: 'પવન (કિમી/કલાક)',
  attribution: 'હવામાનની માહિતી: {{source}}',
};

export const spraying: Translation<typeof en.spraying> = {
  doNotSpray: 'છંટકાવ ન કરો',
  except: 'ફક્ત {{windows}} કરી શકાય',
  window: '{{start}} થી {{end}} સુધી',
  good: 'છંટકાવનો સારો સમય',
  noWindow: 'છંટકાવનો સારો સમય નથી',
  explanations: {
    rain: 'વરસાદથી દવા ધોવાઈ જાય છે.',
    wind: 'પવનથી દવા ઊડી જાય છે.',
    suitable: 'પવન ધીમો છે અને વરસાદની શક્યતા ઓછી છે.',
    windows_ended: 'આજનો સારો સમય વીતી ગયો. આવતીકાલનું હવામાન જુઓ.',
    rain_chance_unknown: 'વરસાદની શક્યતા ખબર નથી. છંટકાવ પહેલાં આકાશ જુઓ.',
    no_window: 'આગાહીમાં સળંગ બે કલાક પણ શાંત અને કોરા નથી.',
  },
};
