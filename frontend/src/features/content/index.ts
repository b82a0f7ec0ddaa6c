export const ArticleScreen = () => null;
export const VideoPlayerScreen = () => null;
