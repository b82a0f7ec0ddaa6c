import type { Translation } from '../../translation';
import type * as en from '../en/terms';

export const terms: Translation<typeof en.terms> = {
  farm: 'शेत',
  plot: 'प्लॉट',
  crop: 'पीक',
  stage: 'अवस्था',
  area: 'क्षेत्र',
  season: 'हंगाम',
  date: 'तारीख',
  district: 'जिल्हा',
  language: 'भाषा',
  phone: 'मोबाइल नंबर',
  station: 'हवामान केंद्र',
  allCrops: 'सर्व पिके',
  soil: 'माती',
  notSown: 'पीक अजून लावलेले नाही',
  harvested: 'काढणी झाली',
  askExpert: 'तज्ज्ञांना विचारा',
};

export const languages: Translation<typeof en.languages> = {
  hi: 'हिंदी',
  mr: 'मराठी',
  te: 'तेलुगू',
  gu: 'गुजराती',
  kn: 'कन्नड',
  en: 'इंग्रजी',
};

export const seasons: Translation<typeof en.seasons> = {
  kharif: 'खरीप',
  rabi: 'रब्बी',
  zaid: 'उन्हाळी',
};

export const irrigationMethods: Translation<typeof en.irrigationMethods> = {
  drip: 'ठिबक',
  sprinkler: 'तुषार',
  flood: 'पाटपाणी',
  rainfed: 'कोरडवाहू',
};

export const soilTypes: Translation<typeof en.soilTypes> = {
  black: 'काळी',
  loam: 'पोयटा',
  red: 'लाल',
  sandy: 'रेताड',
  unknown: 'माहीत नाही',
};

export const activityTypes: Translation<typeof en.activityTypes> = {
  sowing: 'पेरणी',
  irrigation: 'सिंचन',
  spraying: 'फवारणी',
  fertilising: 'खत',
  weeding: 'खुरपणी',
  harvesting: 'काढणी',
  other: 'इतर',
};

export const sensors: Translation<typeof en.sensors> = {
  soilMoistureVwc: 'मातीत ओलावा',
  soilTempC: 'मातीचे तापमान',
  leafWetness: 'पानांवरील ओलावा',
  leafTempC: 'पानांचे तापमान',
  rainMm: 'पाऊस',
  airTempC: 'हवेचे तापमान',
  rhPct: 'हवेतील ओलावा',
};

export const units: Translation<typeof en.units> = {
  acre: 'एकर',
  acres_one: '{{count, number}} एकर',
  acres_other: '{{count, number}} एकर',
  litre: 'लिटर',
  litres_one: '{{count, number}} लिटर',
  litres_other: '{{count, number}} लिटर',
  millimetre: 'मिमी',
  millimetres: '{{value}} मिमी',
  kilometresPerHour: '{{value}} किमी/तास',
  days_one: '{{count, number}} दिवस',
  days_other: '{{count, number}} दिवस',
};

export const roles: Translation<typeof en.roles> = {
  expert: 'तज्ज्ञ',
  admin: 'प्रशासक',
  farmer: 'शेतकरी',
};
