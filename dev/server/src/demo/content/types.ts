import type { Language } from '@ritumitra/domain';

export interface DemoText {
  lang: Language;
  title: string;
  /** In a video, each paragraph is the caption of one slide. */
  paragraphs: string[];
}

export interface DemoItem {
  /** The `translationGroupId`. */
  id: string;
  /** Empty for every crop. */
  cropIds: string[];
  texts: DemoText[];
}

export interface DemoVideo extends DemoItem {
  /** Names of drawings in `frontend/assets/art`. */
  coverDrawing: string;
  slideDrawings: string[];
}
