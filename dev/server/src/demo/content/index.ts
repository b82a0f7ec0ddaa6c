import { type ContentInput, DAY_MS } from '@ritumitra/domain';
import { DEMO_ARTICLES } from './articles';
import type { DemoItem } from './types';
import { DEMO_VIDEOS, getClipFileName, getThumbnailFileName } from './videos';

const PUBLICATION_INTERVAL_MS = 2 * DAY_MS;

/**
 * Returns bodies for `POST /admin/content`, each unique by `translationGroupId` and `lang`.
 * `mediaBaseUrl` is the address of `dev/server/media`.
 */
export function buildDemoContent(mediaBaseUrl: string, now: Date) {
  const getMediaUrl = (fileName: string) => `${mediaBaseUrl.replace(/\/$/, '')}/${fileName}`;

  const videos = buildTranslations(DEMO_VIDEOS, now).map((fields) => ({
    ...fields,
    kind: 'video' as const,
    url: getMediaUrl(getClipFileName(fields.translationGroupId, fields.lang)),
    thumbnailUrl: getMediaUrl(getThumbnailFileName(fields.translationGroupId)),
  }));
  const articles = buildTranslations(DEMO_ARTICLES, now).map((fields) => ({
    ...fields,
    kind: 'article' as const,
    url: null,
    thumbnailUrl: null,
  }));
  return [...videos, ...articles] satisfies ContentInput[];
}

/** Returns one entry for each language of each item. The first item is the newest. */
function buildTranslations(items: DemoItem[], now: Date) {
  return items.flatMap(({ id, cropIds, texts }, index) =>
    texts.map(({ lang, title, paragraphs }) => ({
      translationGroupId: id,
      cropIds,
      lang,
      title,
      body: paragraphs.join('\n\n'),
      publishedAt: new Date(now.getTime() - (index + 1) * PUBLICATION_INTERVAL_MS).toISOString(),
    })),
  );
}
