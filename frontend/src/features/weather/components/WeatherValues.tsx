import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Icon, type IconName, Row, ThemedText } from '../../../components/ui';

const MIN_COLUMN_WIDTH = 72;

interface WeatherValue {
  label: string;
  icon: IconName;
  value: string;
}

/** Labelled values side by side, which wrap when the system's text size is large. */
export function WeatherValues({ values }: { values: WeatherValue[] }) {
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="xs" align="flex-start">
      {values.map(({ label, icon, value }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          align="center"
          style={[styles.column, { minWidth }]}
        >
          <Row gap="xs">
            <Icon name={icon} color="water" size={18} />
            <ThemedText size="title" bold>
              {value}
            </ThemedText>
          </Row>
          <ThemedText size="label" color="secondary" align="center">
            {label}
          </ThemedText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexBasis: 0 } });
