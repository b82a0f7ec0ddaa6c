import type { Plot } from '@ritumitra/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Illustration, Panel, Row, ThemedText } from '../../../components/ui';
import { spacing } from '../../../theme';
import { SEASON_ICONS } from '../seasonIcons';
import { SoilPicture } from './SoilPicture';

export function PlotFacts({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  return (
    <Row wrap align="stretch">
      <FactTile
        label={t('activityTypes.irrigation')}
        value={t(`irrigationMethods.${plot.irrigation}`)}
        picture={<Illustration name={`irrigation-${plot.irrigation}`} size={40} />}
      />
      <FactTile
        label={t('terms.soil')}
        value={t(`soilTypes.${plot.soilType ?? 'unknown'}`)}
        picture={<SoilPicture soilType={plot.soilType} />}
      />
      <FactTile
        label={t('terms.season')}
        value={t(`seasons.${plot.season}`)}
        picture={<Icon name={SEASON_ICONS[plot.season]} color="primary" size={32} />}
      />
    </Row>
  );
}

function FactTile({ label, value, picture }: { label: string; value: string; picture: ReactNode }) {
  return (
    <Panel style={styles.tile}>
      <ThemedText size="label" color="secondary">
        {label}
      </ThemedText>
      <Column justify="center" style={styles.picture}>
        {picture}
      </Column>
      <ThemedText size="label" bold>
        {value}
      </ThemedText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 88, alignItems: 'center', gap: 0, padding: spacing.sm },
  picture: { height: 44 },
});
