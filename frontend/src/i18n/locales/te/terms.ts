import type { Translation } from '../../translation';
import type * as en from '../en/terms';

export const terms: Translation<typeof en.terms> = {
  farm: 'పొలం',
  plot: 'మడి',
  crop: 'పంట',
  stage: 'దశ',
  area: 'విస్తీర్ణం',
  season: 'సీజన్',
  date: 'తేదీ',
  district: 'జిల్లా',
  language: 'భాష',
  phone: 'మొబైల్ నంబర్',
  station: 'వాతావరణ కేంద్రం',
  allCrops: 'అన్ని పంటలు',
  soil: 'నేల',
  notSown: 'పంట ఇంకా వేయలేదు',
  harvested: 'కోత పూర్తయింది',
  askExpert: 'నిపుణులను అడగండి',
};

export const languages: Translation<typeof en.languages> = {
  hi: 'హిందీ',
  mr: 'మరాఠీ',
  te: 'తెలుగు',
  gu: 'గుజరాతీ',
  kn: 'కన్నడ',
  en: 'ఇంగ్లీషు',
};

export const seasons: Translation<typeof en.seasons> = {
  kharif: 'ఖరీఫ్',
  rabi: 'రబీ',
  zaid: 'వేసవి',
};

export const irrigationMethods: Translation<typeof en.irrigationMethods> = {
  drip: 'డ్రిప్',
  sprinkler: 'స్ప్రింక్లర్',
  flood: 'పారకం',
  rainfed: 'వర్షాధారం',
};

export const soilTypes: Translation<typeof en.soilTypes> = {
  black: 'నల్లరేగడి',
  loam: 'ఒండ్రు',
  red: 'ఎర్ర',
  sandy: 'ఇసుక',
  unknown: 'తెలియదు',
};

export const activityTypes: Translation<typeof en.activityTypes> = {
  sowing: 'విత్తడం',
  irrigation: 'నీటి తడి',
  spraying: 'పిచికారీ',
  fertilising: 'ఎరువు',
  weeding: 'కలుపుతీత',
  harvesting: 'కోత',
  other: 'ఇతరం',
};

export const sensors: Translation<typeof en.sensors> = {
  soilMoistureVwc: 'నేలలో తేమ',
  soilTempC: 'నేల ఉష్ణోగ్రత',
  leafWetness: 'ఆకు తడి',
  leafTempC: 'ఆకు ఉష్ణోగ్రత',
  rainMm: 'వర్షం',
  airTempC: 'గాలి ఉష్ణోగ్రత',
  rhPct: 'గాలిలో తేమ',
};

export const units: Translation<typeof en.units> = {
  acre: 'ఎకరాలు',
  acres_one: '{{count, number}} ఎకరం',
  acres_other: '{{count, number}} ఎకరాలు',
  litre: 'లీటర్లు',
  litres_one: '{{count, number}} లీటరు',
  litres_other: '{{count, number}} లీటర్లు',
  millimetre: 'మి.మీ',
  millimetres: '{{value}} మి.మీ',
  kilometresPerHour: '{{value}} కి.మీ/గంట',
  days_one: '{{count, number}} రోజు',
  days_other: '{{count, number}} రోజులు',
};

export const roles: Translation<typeof en.roles> = {
  expert: 'నిపుణులు',
  admin: 'అడ్మిన్',
  farmer: 'రైతు',
};
