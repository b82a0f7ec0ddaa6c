import type { Translation } from '../../translation';
import type * as en from '../en/terms';

export const terms: Translation<typeof en.terms> = {
  farm: 'खेत',
  plot: 'प्लॉट',
  crop: 'फसल',
  stage: 'अवस्था',
  area: 'रकबा',
  season: 'सीज़न',
  date: 'तारीख',
  district: 'ज़िला',
  language: 'भाषा',
  phone: 'मोबाइल नंबर',
  station: 'मौसम केंद्र',
  allCrops: 'सभी फसलें',
  soil: 'मिट्टी',
  notSown: 'फसल अभी लगी नहीं',
  harvested: 'कटाई हो गई',
  askExpert: 'विशेषज्ञ से पूछें',
};

export const languages: Translation<typeof en.languages> = {
  hi: 'हिन्दी',
  mr: 'मराठी',
  te: 'तेलुगु',
  gu: 'गुजराती',
  kn: 'कन्नड़',
  en: 'अंग्रेज़ी',
};

export const seasons: Translation<typeof en.seasons> = {
  kharif: 'खरीफ',
  rabi: 'रबी',
  zaid: 'ज़ायद',
};

export const irrigationMethods: Translation<typeof en.irrigationMethods> = {
  drip: 'ड्रिप',
  sprinkler: 'फव्वारा',
  flood: 'खुला पानी',
  rainfed: 'बारानी',
};

export const soilTypes: Translation<typeof en.soilTypes> = {
  black: 'काली',
  loam: 'दोमट',
  red: 'लाल',
  sandy: 'रेतीली',
  unknown: 'पता नहीं',
};

export const activityTypes: Translation<typeof en.activityTypes> = {
  sowing: 'बुवाई',
  irrigation: 'सिंचाई',
  spraying: 'छिड़काव',
  fertilising: 'खाद',
  weeding: 'निराई',
  harvesting: 'कटाई',
  other: 'अन्य',
};

export const sensors: Translation<typeof en.sensors> = {
  soilMoistureVwc: 'मिट्टी में नमी',
  soilTempC: 'मिट्टी का तापमान',
  leafWetness: 'पत्तों का गीलापन',
  leafTempC: 'पत्तों का तापमान',
  rainMm: 'बारिश',
  airTempC: 'हवा का तापमान',
  rhPct: 'हवा में नमी',
};

export const units: Translation<typeof en.units> = {
  acre: 'एकड़',
  acres_one: '{{count, number}} एकड़',
  acres_other: '{{count, number}} एकड़',
  litre: 'लीटर',
  litres_one: '{{count, number}} लीटर',
  litres_other: '{{count, number}} लीटर',
  millimetre: 'मिमी',
  millimetres: '{{value}} मिमी',
  kilometresPerHour: '{{value}} किमी/घंटा',
  days_one: '{{count, number}} दिन',
  days_other: '{{count, number}} दिन',
};

export const roles: Translation<typeof en.roles> = {
  expert: 'विशेषज्ञ',
  admin: 'एडमिन',
  farmer: 'किसान',
};
