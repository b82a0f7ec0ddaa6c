import {
  type CalculationInputs,
  formatNumber,
  type NutrientDose,
  type SoilSensorInputs,
  type WaterBalanceInputs,
} from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, type IconStyle, Row, ThemedText } from '../../../components/ui';
import { colors, cornerRadius, spacing, type Tone } from '../../../theme';
import { formatPumpTime, LitresFigure } from '../../irrigation';

/** The dose of an irrigation or nutrition alert. Renders nothing for the other alerts. */
export function AlertQuantity({ inputs, tone }: { inputs: CalculationInputs; tone: Tone }) {
  if (inputs.kind === 'nutrition') return <FertiliserQuantity dose={inputs.dose} tone={tone} />;
  return 'dose' in inputs && <WaterQuantity inputs={inputs} tone={tone} />;
}

function WaterQuantity({
  inputs,
  tone,
}: {
  inputs: SoilSensorInputs | WaterBalanceInputs;
  tone: Tone;
}) {
  const { t } = useTranslation();
  const { litres, depthMm, pumpMinutes } = inputs.dose;
  return (
    <>
      <LitresFigure litres={litres} tone={tone} />
      {inputs.irrigation === 'rainfed' && (
        <ThemedText>{t('irrigation.messages.rainfed_now')}</ThemedText>
      )}
      <Row wrap align="stretch">
        <QuantityTile
          icon="waves-arrow-up"
          tone={tone}
          label={t('alerts.waterDepth')}
          value={t('units.millimetres', { value: formatNumber(depthMm, 1) })}
        />
        {pumpMinutes !== null && (
          <QuantityTile
            icon="timer-outline"
            tone={tone}
            label={t('alerts.pumpTime')}
            value={formatPumpTime(pumpMinutes, t)}
          />
        )}
      </Row>
    </>
  );
}

function FertiliserQuantity({ dose, tone }: { dose: NutrientDose; tone: Tone }) {
  const { t } = useTranslation();
  return (
    <Row wrap align="stretch">
      {dose.products.map(({ product, kg }) => (
        <QuantityTile
          key={product}
          icon="sack"
          tone={tone}
          label={t(`alerts.products.${product}`)}
          value={t('alerts.kilograms', { value: formatNumber(kg, kg < 10 ? 1 : 0) })}
        />
      ))}
    </Row>
  );
}

function QuantityTile({ icon, tone, label, value }: IconStyle & { label: string; value: string }) {
  return (
    <Column style={styles.tile}>
      <Row gap="xs">
        <Icon name={icon} color={tone} size={18} />
        <ThemedText size="label" color="secondary">
          {label}
        </ThemedText>
      </Row>
      <ThemedText size="title" bold>
        {value}
      </ThemedText>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.control,
    backgroundColor: colors.surface,
  },
});
