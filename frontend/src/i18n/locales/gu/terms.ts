import type { Translation } from '../../translation';
import type * as en from '../en/terms';

export const terms: Translation<typeof en.terms> = {
  farm: 'ખેતર',
  plot: 'પ્લોટ',
  crop: 'પાક',
  stage: 'અવસ્થા',
  area: 'વિસ્તાર',
  season: 'સીઝન',
  date: 'તારીખ',
  district: 'જિલ્લો',
  language: 'ભાષા',
  phone: 'મોબાઇલ નંબર',
  station: 'હવામાન કેન્દ્ર',
  allCrops: 'બધા પાક',
  soil: 'જમીન',
  notSown: 'પાક હજી વાવ્યો નથી',
  harvested: 'કાપણી થઈ ગઈ',
  askExpert: 'નિષ્ણાતને પૂછો',
};

export const languages: Translation<typeof en.languages> = {
  hi: 'હિન્દી',
  mr: 'મરાઠી',
  te: 'તેલુગુ',
  gu: 'ગુજરાતી',
  kn: 'કન્નડ',
  en: 'અંગ્રેજી',
};

export const seasons: Translation<typeof en.seasons> = {
  kharif: 'ખરીફ',
  rabi: 'રવી',
  zaid: 'ઉનાળુ',
};

export const irrigationMethods: Translation<typeof en.irrigationMethods> = {
  drip: 'ટપક',
  sprinkler: 'ફુવારા',
  flood: 'રેલ પિયત',
  rainfed: 'બિનપિયત',
};

export const soilTypes: Translation<typeof en.soilTypes> = {
  black: 'કાળી',
  loam: 'ગોરાડુ',
  red: 'લાલ',
  sandy: 'રેતાળ',
  unknown: 'ખબર નથી',
};

export const activityTypes: Translation<typeof en.activityTypes> = {
  sowing: 'વાવણી',
  irrigation: 'પિયત',
  spraying: 'છંટકાવ',
  fertilising: 'ખાતર',
  weeding: 'નીંદામણ',
  harvesting: 'કાપણી',
  other: 'અન્ય',
};

export const sensors: Translation<typeof en.sensors> = {
  soilMoistureVwc: 'જમીનમાં ભેજ',
  soilTempC: 'જમીનનું તાપમાન',
  leafWetness: 'પાનની ભીનાશ',
  leafTempC: 'પાનનું તાપમાન',
  rainMm: 'વરસાદ',
  airTempC: 'હવાનું તાપમાન',
  rhPct: 'હવામાં ભેજ',
};

export const units: Translation<typeof en.units> = {
  acre: 'એકર',
  acres_one: '{{count, number}} એકર',
  acres_other: '{{count, number}} એકર',
  litre: 'લિટર',
  litres_one: '{{count, number}} લિટર',
  litres_other: '{{count, number}} લિટર',
  millimetre: 'મિમી',
  millimetres: '{{value}} મિમી',
  kilometresPerHour: '{{value}} કિમી/કલાક',
  days_one: '{{count, number}} દિવસ',
  days_other: '{{count, number}} દિવસ',
};

export const roles: Translation<typeof en.roles> = {
  expert: 'નિષ્ણાત',
  admin: 'એડમિન',
  farmer: 'ખેડૂત',
};
