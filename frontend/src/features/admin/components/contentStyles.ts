import type { ContentKind, PublicationState } from '@ritumitra/domain';
import type { IconName } from '../../../components/ui';
import type { Tone } from '../../../theme';

export type TranslationState = PublicationState | 'missing';

export const CONTENT_KIND_ICONS: Record<ContentKind, IconName> = {
  video: 'play-circle-outline',
  article: 'newspaper-variant-outline',
  guidance: 'book-open-variant',
};

export const TRANSLATION_STATE_STYLES: Record<TranslationState, { icon: IconName; tone: Tone }> = {
  published: { icon: 'check-circle', tone: 'primary' },
  scheduled: { icon: 'clock-outline', tone: 'water' },
  draft: { icon: 'pencil-circle', tone: 'caution' },
  missing: { icon: 'circle-outline', tone: 'neutral' },
};
