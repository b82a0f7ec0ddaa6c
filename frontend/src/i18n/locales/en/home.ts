export const home = {
  greeting: 'Namaste, {{name}}',
  unread: 'unread',
  newAlerts: 'New alerts',
  allAlerts: 'See all alerts',
  morePlots_one: 'Show {{count, number}} more plot',
  morePlots_other: 'Show {{count, number}} more plots',
  benefits: {
    irrigation: 'When to water, and how much',
    weather: 'The weather for 7 days',
    pest: 'Early warning of pests',
  },
} as const;
