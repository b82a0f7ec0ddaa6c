export const common = {
  appName: 'Ritumitra',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  save: 'Save',
  saved: 'Saved',
  edit: 'Edit',
  delete: 'Delete',
  select: 'Select',
  all: 'All',
  chooseDate: 'Choose a date',
  loading: 'Please wait…',
  loadFailed: 'Could not load this',
  retry: 'Try again',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you entered here will be lost.',
  discard: 'Leave',
  keepEditing: 'Stay here',
  done: 'Done',
  showMore: 'Show more',
} as const;

export const tabs = {
  home: 'Home',
  weather: 'Weather',
  calendar: 'Calendar',
  tracker: 'Tracker',
  advice: 'Advice',
  settings: 'Settings',
} as const;

export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  justNow: 'just now',
  minutesAgo_one: '{{count, number}} min ago',
  minutesAgo_other: '{{count, number}} min ago',
  hoursAgo_one: '{{count, number}} hour ago',
  hoursAgo_other: '{{count, number}} hours ago',
  daysAgo_one: '{{count, number}} day ago',
  daysAgo_other: '{{count, number}} days ago',
  now: 'Now',
} as const;

export const sync = {
  updated: 'Updated {{age}}',
  offline: 'No internet. Updated at {{time}}',
  pending: 'Waiting to send',
  refused: 'Not accepted',
  pendingCount_one: '{{count, number}} change is waiting to be sent',
  pendingCount_other: '{{count, number}} changes are waiting to be sent',
  refusedCount_one: '{{count, number}} change was not accepted',
  refusedCount_other: '{{count, number}} changes were not accepted',
} as const;
