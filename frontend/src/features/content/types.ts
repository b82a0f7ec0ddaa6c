import type { Content } from '@ritumitra/domain';

/** What a reader sees of a published item, or an admin of a draft. */
export interface DisplayedContent extends Pick<
  Content,
  'title' | 'body' | 'url' | 'thumbnailUrl' | 'cropIds' | 'publishedAt'
> {
  isFallback?: boolean;
}
