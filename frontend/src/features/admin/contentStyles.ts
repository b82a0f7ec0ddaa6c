import type { ContentKind, PublicationState } from '@ritumitra/domain';
import type { IconName, IconStyle } from '../../components/ui';

export type TranslationState = PublicationState | 'missing';

export const CONTENT_KIND_ICONS: Record<ContentKind, IconName> = {
  video: 'play-circle-outline',
  article: 'newspaper-variant-outline',
  guidance: 'book-open-variant',
};

export const TRANSLATION_STATE_STYLES: Record<TranslationState, IconStyle> = {
  published: { icon: 'check-circle', tone: 'primary' },
  scheduled: { icon: 'clock-outline', tone: 'water' },
  draft: { icon: 'pencil-circle', tone: 'caution' },
  missing: { icon: 'circle-outline', tone: 'neutral' },
};
