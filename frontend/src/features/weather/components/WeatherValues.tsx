import { useWindowDimensions } from 'react-native';
import { Column, Icon, type IconName, Row, ThemedText } from '../../../components/ui';

const MIN_COLUMN_WIDTH = 72;

interface WeatherValue {
  label: string;
  icon: IconName;
  value: string;
  unit?: string;
}

/** Labelled values side by side, which wrap when the system's text size is large. */
export function WeatherValues({ values }: { values: WeatherValue[] }) {
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="xs" align="flex-start">
      {values.map(({ label, icon, value, unit }) => (
        <Column key={label} accessible align="center" style={{ minWidth, flex: unit ? 1.3 : 1 }}>
          <Row gap="xs">
            <Icon name={icon} color="water" size={18} />
            <Row gap="xs" align="baseline">
              <ThemedText size="title" bold>
                {value}
              </ThemedText>
              {unit ? (
                <ThemedText size="caption" bold>
                  {unit}
                </ThemedText>
              ) : null}
            </Row>
          </Row>
          <ThemedText size="label" color="secondary" align="center">
            {label}
          </ThemedText>
        </Column>
      ))}
    </Row>
  );
}
