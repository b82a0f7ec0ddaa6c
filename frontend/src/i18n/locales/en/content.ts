export const content = {
  notInYourLanguage: 'Not in your language',
  myCrops: 'My crops',
  video: {
    title: 'Video',
    play: 'Play video',
    loadFailed: 'The video did not load. Check your internet and try again.',
    emptyTitle: 'No videos yet',
    emptyMessage: 'New videos will appear here. Look again in a few days.',
    showAllCrops: 'Show all crops',
  },
  news: {
    title: 'Article',
    forYourCrops: 'For your crops',
    emptyTitle: 'No news yet',
    emptyMessage: 'Articles about your crops will appear here. Look again in a few days.',
    openLink: 'Read on the website',
  },
} as const;
