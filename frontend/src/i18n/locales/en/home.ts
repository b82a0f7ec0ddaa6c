export const home = {
  greeting: 'Namaste, {{name}}',
  unread: 'unread',
  newAlerts: 'New alerts',
  allAlerts: 'See all alerts',
  morePlots_one: 'Show {{count, number}} more plot',
  morePlots_other: 'Show {{count, number}} more plots',
  harvestQuestion: 'Is this crop harvested?',
  harvestAnswer: 'Yes, it is harvested',
  harvestEffect: 'Its alerts will stop. Its records stay, and you can reopen it.',
  markHarvested: 'Mark as harvested',
  benefits: {
    irrigation: 'When to water, and how much',
    weather: 'The weather for 7 days',
    pest: 'Early warning of pests',
  },
} as const;
