import { useNavigation } from '@react-navigation/native';
import type { Farm } from '@ritumitra/domain';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WriteStatusTag } from '../../../components/sync';
import {
  ActionButton,
  Column,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  StatusTag,
  ThemedText,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectFarmPlots } from '../../../store';
import { spacing } from '../../../theme';
import { useLocationLabel } from '../../map';
import { PlotRow } from '../../plots';

const MAX_LISTED_PLOT_COUNT = 3;

export function FarmCard({ farm, isCurrent }: { farm: Farm; isCurrent: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plots = useAppSelector((state) => selectFarmPlots(state, farm.id));
  const details = compact([t('units.acres', { count: farm.areaAcres }), useLocationLabel(farm)]);
  const openFarm = () => navigation.navigate('FarmDetail', { farmId: farm.id });

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="map-marker" />}
        title={farm.name}
        titleColor="primary"
        subtitle={details.join(' · ')}
        onPress={openFarm}
      >
        <Row wrap gap="xs" style={styles.tags}>
          {isCurrent && <StatusTag tone="primary" icon="home" label={t('farms.current')} />}
          <WriteStatusTag recordId={farm.id} />
        </Row>
      </ListRow>
      {plots.slice(0, MAX_LISTED_PLOT_COUNT).map((plot) => (
        <PlotRow key={plot.id} plot={plot} />
      ))}
      {plots.length > MAX_LISTED_PLOT_COUNT && (
        <ListRow
          leading={<IconTile icon="dots-horizontal" tone="neutral" />}
          title={t('farms.allPlots')}
          onPress={openFarm}
        />
      )}
      <Column gap="sm" style={styles.nextStep}>
        {plots.length === 0 && <ThemedText>{t('farms.noPlotMessage')}</ThemedText>}
        <ActionButton
          variant={plots.length === 0 ? 'filled' : 'outlined'}
          icon="plus"
          label={t('plots.add')}
          onPress={() => navigation.navigate('PlotForm', { farmId: farm.id })}
        />
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tags: { alignSelf: 'stretch' },
  nextStep: { paddingVertical: spacing.md },
});
