export const SEASON_ICONS = {
  kharif: 'weather-pouring',
  rabi: 'snowflake',
  zaid: 'white-balance-sunny',
} as const;
