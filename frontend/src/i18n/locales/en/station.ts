export const charts = {
  noValues: 'No values for this period',
} as const;
