export const irrigation = {
  hours_one: '{{count, number}} h',
  hours_other: '{{count, number}} h',
  minutes_one: '{{count, number}} min',
  minutes_other: '{{count, number}} min',
  ifYouCanGetWater: 'Give this much if you can get water.',
} as const;
