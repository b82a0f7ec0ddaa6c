import compact from 'lodash/compact';
import { ThemedText } from '../../../components/ui';
import { useDateFormats } from '../../../i18n';
import { useCropListLabel } from '../hooks/useCropListLabel';
import type { DisplayedContent } from '../types';

/** An item's crops and, unless it is a draft, its date. */
export function ContentByline({ item }: { item: DisplayedContent }) {
  const { formatFullDate } = useDateFormats();
  const cropLabel = useCropListLabel(item.cropIds);
  return (
    <ThemedText size="label" color="secondary">
      {compact([cropLabel, item.publishedAt && formatFullDate(item.publishedAt)]).join(' · ')}
    </ThemedText>
  );
}
