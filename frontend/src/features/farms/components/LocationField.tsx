import type { GeoLocation } from '@ritumitra/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { LabeledField } from '../../../components/forms';
import {
  ActionButton,
  Column,
  Icon,
  Panel,
  Row,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { colors, spacing } from '../../../theme';
import { LocationCaption, MapPreview, PinPicker } from '../../map';
import { useGpsRequest } from '../hooks/useGpsRequest';

interface LocationFieldProps {
  /** Absent until the farmer has confirmed a pin or used GPS. */
  location?: GeoLocation;
  isInvalid: boolean;
  onChange: (location: GeoLocation) => void;
}

export function LocationField({ location, isInvalid, onChange }: LocationFieldProps) {
  const { t } = useTranslation();
  const gps = useGpsRequest(onChange);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    gps.cancelRequest();
    setIsPickerOpen(true);
  }

  function confirmPin(pinLocation: GeoLocation): void {
    setIsPickerOpen(false);
    onChange(pinLocation);
  }

  return (
    <LabeledField icon="map-marker" label={t('farms.location')} hint={t('farms.locationHint')}>
      <Column gap="sm">
        {isInvalid && <StatusBanner tone="danger" message={t('farms.locationRequired')} />}
        <ActionButton
          variant="outlined"
          icon="crosshairs-gps"
          label={gps.isLocating ? t('farms.locating') : t('farms.useGps')}
          isLoading={gps.isLocating}
          onPress={() => void gps.startRequest()}
        />
        {gps.failure && (
          <StatusBanner icon="crosshairs-off" message={t(`farms.gpsFailures.${gps.failure}`)} />
        )}
        <Panel onPress={openPicker} style={styles.mapCard}>
          <MapPreview location={location} />
          <Row style={styles.caption}>
            <Column fill>
              {location ? (
                <LocationCaption location={location} />
              ) : (
                <ThemedText bold color="primary">
                  {t('farms.openMap')}
                </ThemedText>
              )}
            </Column>
            {location && (
              <ThemedText bold color="primary">
                {t('common.edit')}
              </ThemedText>
            )}
            <Icon name="chevron-right" color="primary" size={24} />
          </Row>
        </Panel>
      </Column>
      {isPickerOpen && (
        <PinPicker
          initialLocation={location}
          onConfirm={confirmPin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  mapCard: { gap: 0, padding: spacing.xs, borderColor: colors.inputBorder },
  caption: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
