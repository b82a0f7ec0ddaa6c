export const settings = {
  notifications: 'Notify me about',
  notificationsHint: 'The alert list always shows every alert.',
  callCare: 'Call for help',
  account: 'Account',
  about: 'About this app',
  version: 'Version {{version}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage: 'You will need an SMS code to sign in again.',
  unsentWarning_one:
    '{{count, number}} change has not been sent. It will be sent only when you sign in on this phone again.',
  unsentWarning_other:
    '{{count, number}} changes have not been sent. They will be sent only when you sign in on this phone again.',
  deleteAccount: 'Delete my account',
  deleteTitle: 'Delete your account for good?',
  deleteMessage:
    'Your profile, farms, expenses, questions and photos will be erased. They cannot be brought back.',
} as const;

export const credits = {
  disclaimer:
    'An AI model wrote the translations and crop guidance. No agronomist has checked them yet. When in doubt, ask an expert.',
  title: 'With thanks to',
  forecast: 'Weather forecast',
  water: 'Water needs of crops',
  crops: 'Crop figures',
  map: 'Map',
  design: 'Letters and icons',
} as const;
