export { ArticleView } from './components/ArticleView';
export { FallbackLanguageTag } from './components/FallbackLanguageTag';
export { NewsList } from './components/NewsList';
export { VideoDetails } from './components/VideoDetails';
export { VideoList } from './components/VideoList';
export { ArticleScreen } from './screens/ArticleScreen';
export { VideoPlayerScreen } from './screens/VideoPlayerScreen';
export { splitParagraphs } from './splitParagraphs';
