import { readdirSync } from 'node:fs';
import { contentInputSchema } from '@ritumitra/domain';
import { describe, expect, it } from 'vitest';
import { buildDemoContent } from '..';
import { SEED_CROPS, SEED_GUIDANCE } from '../../../../../../backend/seeds';

const MEDIA_BASE_URL = 'http://127.0.0.1:3000/media';
const items = buildDemoContent(MEDIA_BASE_URL, new Date('2026-07-05T04:30:00Z'));
const videos = items.filter((item) => item.kind === 'video');

describe('demo content', () => {
  it('consists of bodies that the API accepts', () => {
    expect(items.filter((item) => !contentInputSchema.safeParse(item).success)).toEqual([]);
  });

  it('shares no translation group with the seeded guidance', () => {
    const guidanceIds = SEED_GUIDANCE.map((guidance) => guidance.id);
    expect(items.filter((item) => guidanceIds.includes(item.translationGroupId))).toEqual([]);
  });

  it('refers to exactly the committed media files', () => {
    const fileNames = readdirSync(new URL('../../../../media', import.meta.url));
    expect(new Set(videos.flatMap((video) => [video.url, video.thumbnailUrl]))).toEqual(
      new Set(fileNames.map((fileName) => `${MEDIA_BASE_URL}/${fileName}`)),
    );
  });

  it.each(SEED_CROPS.map((crop) => crop.id))('has an English-only video on %s', (cropId) => {
    const cropVideos = videos.filter((video) => video.cropIds.includes(cropId));
    expect(cropVideos.map((video) => video.lang)).toEqual(['en']);
  });
});
