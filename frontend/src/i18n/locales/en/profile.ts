export const profile = {
  title: 'About you',
  welcomeTitle: 'Welcome to Ritumitra',
  welcomeMessage: 'First tell us your name and district. Then add your farm.',
  name: 'Your name',
  districtHint: 'Type a few letters and choose, or write it in full.',
} as const;
