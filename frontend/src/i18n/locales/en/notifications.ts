export const notifications = {
  channelName: 'Farm alerts and expert replies',
  promptTitle: 'Know when it is time to water',
  promptMessage: 'Let this phone show your alerts and experts’ replies.',
  allow: 'Turn on',
  later: 'Not now',
  off: 'Notifications are off on this phone. Alerts still appear in the app.',
} as const;
