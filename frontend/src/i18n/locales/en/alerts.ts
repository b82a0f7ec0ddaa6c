export const alertTypes = {
  irrigation: 'Irrigation',
  pest: 'Pest/disease',
  nutrition: 'Nutrition',
  weather: 'Weather',
} as const;

export const alerts = {
  title: 'Alerts',
  titles: {
    irrigation: 'Irrigation alert',
    pest: 'Pest and disease alert',
    nutrition: 'Nutrition alert',
    weather: 'Weather alert',
  },
  bellLabel_one: 'Alerts, {{count, number}} unread',
  bellLabel_other: 'Alerts, {{count, number}} unread',
  newCount_one: '{{count, number}} new',
  newCount_other: '{{count, number}} new',
  waterDepth: 'Water depth',
  pumpTime: 'Pump time',
  kilograms: '{{value}} kg',
  products: {
    urea: 'Urea',
    dap: 'DAP',
    mop: 'MOP',
  },
  why: 'Why',
  whatToLookFor: 'What to look for',
  whatToDo: 'What to do',
  calculation: 'How we worked it out',
  readingTime: 'Sensor reading: {{time}}',
} as const;
