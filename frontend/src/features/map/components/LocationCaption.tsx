import type { GeoLocation } from '@ritumitra/domain';
import { Icon, Row, ThemedText } from '../../../components/ui';
import { useLocationLabel } from '../hooks/useLocationLabel';

export function LocationCaption({ location }: { location: GeoLocation }) {
  const label = useLocationLabel(location);
  return (
    <Row gap="xs">
      <Icon name="map-marker" color="primary" size={24} />
      <ThemedText bold aria-live="polite">
        {label}
      </ThemedText>
    </Row>
  );
}
