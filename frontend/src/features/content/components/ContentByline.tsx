import { Column, ThemedText } from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import type { DisplayedContent } from '../types';

/** An item's crops and, unless it is a draft, its date. */
export function ContentByline({ item }: { item: DisplayedContent }) {
  const { formatFullDate } = useDateFormats();
  const cropLabel = usePlotLabels().getCropListLabel(item.cropIds);
  return (
    <Column style={{ flexShrink: 1 }}>
      <ThemedText size="label" color="primary">
        {cropLabel}
      </ThemedText>
      {item.publishedAt ? (
        <ThemedText size="label" color="secondary">
          {formatFullDate(item.publishedAt)}
        </ThemedText>
      ) : null}
    </Column>
  );
}
