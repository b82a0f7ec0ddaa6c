import { useState } from 'react';
import { Column } from '../../../components/ui';
import type { DisplayedContent } from '../types';
import { ContentText } from './ContentText';
import { VideoPlayer } from './VideoPlayer';

/** A video's player, title and description. It does not scroll. */
export function VideoDetails({ video }: { video: DisplayedContent }) {
  // A new key replaces the failed player with one that loads the video again.
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Column gap="sm">
      <VideoPlayer
        key={`${video.url} ${retryCount}`}
        video={video}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
      <ContentText item={video} />
    </Column>
  );
}
