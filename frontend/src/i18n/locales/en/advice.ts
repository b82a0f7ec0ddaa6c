export const advice = {
  askExpert: 'Ask expert',
  videos: 'Videos',
  news: 'News',
} as const;
