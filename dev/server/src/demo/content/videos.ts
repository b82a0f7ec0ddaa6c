import type { Language } from '@ritumitra/domain';
import { CROP_VIDEOS } from './cropVideos';
import { GENERAL_VIDEOS } from './generalVideos';

export const DEMO_VIDEOS = [...CROP_VIDEOS, ...GENERAL_VIDEOS];

/** Returns the name of a clip in `dev/server/media`. */
export function getClipFileName(videoId: string, language: Language): string {
  return `${videoId}.${language}.mp4`;
}

/** A thumbnail holds no text, so every language shares it. */
export function getThumbnailFileName(videoId: string): string {
  return `${videoId}.webp`;
}
