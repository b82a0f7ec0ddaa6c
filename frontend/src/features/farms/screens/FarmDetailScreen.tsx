import { useTranslation } from 'react-i18next';
import { DeletedRecordScreen, SyncStatusLine, WriteStatusTag } from '../../../components/sync';
import {
  ActionButton,
  IconAction,
  ListContent,
  Panel,
  Row,
  RowGroup,
  ScreenFrame,
  SectionHeading,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { useAppSelector, useRecord, useRuntime } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routes';
import { selectFarmPlots } from '../../../store';
import { LocationCaption, MapPreview } from '../../map';
import { PlotRow } from '../../plots';
import { StationRow } from '../components/StationRow';

export function FarmDetailScreen({ navigation, route }: ScreenProps<'FarmDetail'>) {
  const { farmId } = route.params;
  const { t } = useTranslation();
  const { requestSync } = useRuntime();
  const farm = useRecord('farms', farmId);
  const plots = useAppSelector((state) => selectFarmPlots(state, farmId));
  if (!farm) return <DeletedRecordScreen title={t('terms.farm')} />;

  return (
    <ScreenFrame
      title={farm.name}
      headerActions={
        <IconAction
          icon="pencil"
          color="inverse"
          label={t('farms.edit')}
          onPress={() => navigation.navigate('FarmForm', { farmId })}
        />
      }
      footer={
        <ActionButton
          icon="plus"
          label={t('plots.add')}
          onPress={() => navigation.navigate('PlotForm', { farmId })}
        />
      }
    >
      <ListContent
        data={plots}
        renderItem={({ item }) => (
          <RowGroup>
            <PlotRow plot={item} />
          </RowGroup>
        )}
        ListHeaderComponent={
          <>
            <SyncStatusLine />
            <Panel>
              <MapPreview location={farm} />
              <Row wrap justify="space-between">
                <LocationCaption location={farm} />
                <ThemedText bold>{t('units.acres', { count: farm.areaAcres })}</ThemedText>
              </Row>
              <WriteStatusTag recordId={farmId} />
            </Panel>
            <StationRow farmId={farmId} />
            <SectionHeading icon="sprout" title={t('farms.plots')} />
          </>
        }
        ListEmptyComponent={
          <StatusBanner tone="primary" icon="sprout" message={t('farms.noPlotMessage')} />
        }
        onRefresh={requestSync}
      />
    </ScreenFrame>
  );
}
