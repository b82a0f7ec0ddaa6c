export const terms = {
  farm: 'Farm',
  plot: 'Plot',
  crop: 'Crop',
  stage: 'Stage',
  area: 'Area',
  season: 'Season',
  date: 'Date',
  district: 'District',
  language: 'Language',
  phone: 'Mobile number',
  station: 'Field station',
  allCrops: 'All crops',
  soil: 'Soil',
  notSown: 'Not planted yet',
  harvested: 'Harvested',
  askExpert: 'Ask an expert',
} as const;

export const languages = {
  hi: 'Hindi',
  mr: 'Marathi',
  te: 'Telugu',
  gu: 'Gujarati',
  kn: 'Kannada',
  en: 'English',
} as const;

export const seasons = {
  kharif: 'Kharif',
  rabi: 'Rabi',
  zaid: 'Zaid',
} as const;

export const irrigationMethods = {
  drip: 'Drip',
  sprinkler: 'Sprinkler',
  flood: 'Flood',
  rainfed: 'Rainfed',
} as const;

export const soilTypes = {
  black: 'Black',
  loam: 'Loam',
  red: 'Red',
  sandy: 'Sandy',
  unknown: 'Not sure',
} as const;

export const activityTypes = {
  sowing: 'Sowing',
  irrigation: 'Irrigation',
  spraying: 'Spraying',
  fertilising: 'Fertilising',
  weeding: 'Weeding',
  harvesting: 'Harvesting',
  other: 'Other',
} as const;

export const sensors = {
  soilMoistureVwc: 'Soil moisture',
  soilTempC: 'Soil temp.',
  leafWetness: 'Leaf wetness',
  leafTempC: 'Leaf temp.',
  rainMm: 'Rain',
  airTempC: 'Air temp.',
  rhPct: 'Humidity',
} as const;

export const units = {
  acre: 'acres',
  acres_one: '{{count, number}} acre',
  acres_other: '{{count, number}} acres',
  litre: 'litres',
  litres_one: '{{count, number}} litre',
  litres_other: '{{count, number}} litres',
  millimetre: 'mm',
  millimetres: '{{value}} mm',
  kilometresPerHour: '{{value}} km/h',
  days_one: '{{count, number}} day',
  days_other: '{{count, number}} days',
} as const;

export const roles = {
  expert: 'Expert',
  admin: 'Admin',
  farmer: 'Farmer',
} as const;
