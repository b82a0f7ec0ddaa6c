import type { SensorField } from '@ritumitra/domain';
import chunk from 'lodash/chunk';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SyncStatusLine } from '../../../components/sync';
import { Column, QueryPlaceholder, ScrollContent, StatusBanner } from '../../../components/ui';
import { useAppSelector, useRuntime } from '../../../hooks';
import { selectIsOffline } from '../../../store';
import { useLinkedStation } from '../hooks/useLinkedStation';
import { useSoilProbe } from '../hooks/useSoilProbe';
import { SECONDARY_SENSORS } from '../stationStyles';
import type { StationLink } from '../store/stationApi';
import { SelectedSensorTile } from './SelectedSensorTile';
import { SensorGrid } from './SensorGrid';
import { SensorHistoryPanel } from './SensorHistoryPanel';
import { StationNotice } from './StationNotice';
import { StationSummary } from './StationSummary';
import { UnlinkButton } from './UnlinkButton';

/** The status, the selected sensor above its chart, and tiles that select the other sensors. */
export function StationDashboard({ link, farmName }: { link: StationLink; farmName: string }) {
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const isOffline = useAppSelector(selectIsOffline);
  const { station, query } = useLinkedStation(link.farmId);
  const probe = useSoilProbe(link.farmId);
  const [selectedField, setSelectedField] = useState<SensorField>('soilMoistureVwc');
  const scrollView = useRef<ScrollView>(null);
  const statusHeight = useRef(0);

  if (!station) return <QueryPlaceholder query={query} />;

  const isUnconfirmed = isOffline || query.error !== undefined;
  // The status that is derived from an old cached response is unreliable until the refetch ends.
  const isCheckingStatus =
    query.isFetching && !isUnconfirmed && station.status !== query.currentData?.status;
  const refillPointPct =
    selectedField === 'soilMoistureVwc' && !probe.hasFault ? probe.refillPointPct : undefined;
  // Soil moisture takes the selected sensor's cell, so that no other tile moves.
  const gridFields = SECONDARY_SENSORS.map((field) =>
    field === selectedField ? 'soilMoistureVwc' : field,
  );

  function selectSensor(field: SensorField): void {
    setSelectedField(field);
    scrollView.current?.scrollTo({ y: statusHeight.current });
  }

  return (
    <ScrollContent ref={scrollView} onRefresh={() => Promise.all([query.refetch(), requestSync()])}>
      <Column
        gap="sm"
        onLayout={({ nativeEvent }) => {
          statusHeight.current = nativeEvent.layout.height;
        }}
      >
        {isUnconfirmed && <SyncStatusLine updatedAt={query.fulfilledTimeStamp} />}
        <StationSummary station={station} farmName={farmName} />
        {!isCheckingStatus && <StationNotice station={station} isUnconfirmed={isUnconfirmed} />}
        {probe.hasFault && <StatusBanner tone="danger" message={t('station.probeFault')} />}
      </Column>
      <SelectedSensorTile station={station} field={selectedField} refillPointPct={refillPointPct} />
      <SensorHistoryPanel
        link={link}
        field={selectedField}
        latestReading={station.latestReading}
        refillPointPct={refillPointPct}
      />
      <SensorGrid station={station} rows={chunk(gridFields, 2)} onSelect={selectSensor} />
      <UnlinkButton farmId={link.farmId} />
    </ScrollContent>
  );
}
