export const charts = {
  noValues: 'No readings for this period',
} as const;

export const station = {
  shortName: 'Station',
  notLinked: 'Not linked',
  status: {
    online: 'Online',
    stale: 'Stale',
    offline: 'Offline',
  },
  lastSeen: 'Last seen {{age}}',
  neverSeen: 'No reading yet',
  notices: {
    delayed:
      'The station’s reading is late. After 2 hours without a reading, advice uses the forecast only.',
    forecastOnly:
      'These readings are old. Advice uses the forecast only until the station sends again.',
    offline:
      'Check the station’s battery and signal. Until it sends again, advice uses the forecast only.',
    neverSeen: 'Switch the station on. Until its first reading, advice uses the forecast only.',
    unconfirmed: 'Your phone could not check for new readings. The station may still be working.',
  },
  probeFault:
    'The soil sensor reads almost zero. Check that it is in the soil and its wire is not cut. Watering advice uses the forecast for now.',
  rainToday: 'Rain today',
  scaleMaximum: 'of {{max}}',
  belowRefillPoint: 'Below refill point',
  enoughMoisture: 'Enough moisture',
  chart: {
    period: 'Period',
    '24h': '24 hours',
    '7d': '7 days',
    label: 'Chart: {{sensor}}, {{period}}',
    refillPoint: 'Refill {{value}}',
    rainDepth: 'Total {{depth}}',
    endsAt: 'This chart ends at {{time}}.',
  },
  link: {
    title: 'Link your station',
    benefit: 'It measures your soil, leaves and rain, so your advice is more exact.',
    serial: 'Station serial number',
    serialHint: 'Copy it from the label on the station, with its dash.',
    optional: 'No station? You still get advice from the forecast.',
    needsNetwork: 'Linking needs the internet.',
    submit: 'Link station',
    done: 'Station linked',
  },
  unlink: {
    action: 'Unlink station',
    title: 'Unlink this station?',
    message:
      'Advice for this farm will use the forecast only. You can link the station again later.',
    confirm: 'Unlink',
    done: 'Station unlinked',
  },
} as const;
