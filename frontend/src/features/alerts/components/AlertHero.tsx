import { type AlertType, type CalculationInputs, describeAlert } from '@ritumitra/domain';
import type { ReactNode } from 'react';
import { Column, Icon, Panel, PictureTile, Row, ThemedText } from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import { ALERT_TYPE_STYLES } from '../alertStyles';
import { AlertPicture } from './AlertPicture';
import { AlertQuantity } from './AlertQuantity';

const ALERT_TYPES_BY_KIND: Record<CalculationInputs['kind'], AlertType> = {
  soil_sensor: 'irrigation',
  water_balance: 'irrigation',
  probe_check: 'irrigation',
  pest: 'pest',
  nutrition: 'nutrition',
  weather: 'weather',
};

interface AlertHeroProps {
  inputs: CalculationInputs;
  /** Names the plot and farm. The default is the crop's name. */
  subtitle?: string;
  /** False greys out an alert that no longer asks for action. */
  isActive?: boolean;
  children?: ReactNode;
}

export function AlertHero({ inputs, subtitle, isActive = true, children }: AlertHeroProps) {
  const { heading, cropName } = describeAlert({ calculationInputs: inputs }, useLanguage());
  const typeStyle = ALERT_TYPE_STYLES[ALERT_TYPES_BY_KIND[inputs.kind]];
  const tone = isActive ? typeStyle.tone : 'neutral';
  return (
    <Panel tone={tone}>
      <Row align="flex-start">
        <Column fill>
          <Row gap="xs">
            <Icon name={typeStyle.icon} color={tone} size={26} />
            <ThemedText size="title" bold color={tone} role="heading" aria-level={2}>
              {heading}
            </ThemedText>
          </Row>
          <ThemedText size="label">{subtitle ?? cropName}</ThemedText>
        </Column>
        <PictureTile>
          <AlertPicture inputs={inputs} />
        </PictureTile>
      </Row>
      <AlertQuantity inputs={inputs} tone={tone} />
      {children}
    </Panel>
  );
}
