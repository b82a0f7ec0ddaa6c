import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getFontMetrics, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { OptionCard } from './OptionCard';
import { ThemedText } from './ThemedText';

/** The screen width that one column needs at the default text size. */
const MIN_WIDTH_PER_COLUMN = 88;
/** A narrower column has a smaller label. */
const WIDE_COLUMN_WIDTH = 100;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  picture?: ReactNode;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Option cards in columns. A narrow screen or large text gets fewer columns. */
export function OptionGrid<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = 3,
}: ChoiceProps<Value> & { columnCount?: number }) {
  const { width, fontScale } = useWindowDimensions();
  const { widthRatio } = getFontMetrics(options.map((option) => option.label).join());
  const effectiveWidth = width / (fontScale * widthRatio);
  const fittingColumnCount = countColumns(options.length, columnCount, effectiveWidth);
  const labelSize = effectiveWidth / fittingColumnCount < WIDE_COLUMN_WIDTH ? 'caption' : 'label';

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View
            key={String(option.value)}
            style={[styles.cell, { width: `${Math.floor(10_000 / fittingColumnCount) / 100}%` }]}
          >
            <OptionCard
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.card}
            >
              {option.picture}
              {option.icon && <Icon name={option.icon} color="primary" size={24} />}
              <ThemedText
                size={labelSize}
                bold={isSelected}
                color={isSelected ? 'primary' : 'text'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </ThemedText>
            </OptionCard>
          </View>
        );
      })}
    </View>
  );
}

/** Fills the rows evenly: 4 options of which 3 fit in a row make 2 rows of 2. */
function countColumns(optionCount: number, preferredCount: number, width: number): number {
  const maxCount = Math.min(preferredCount, Math.max(2, Math.floor(width / MIN_WIDTH_PER_COLUMN)));
  const rowCount = Math.ceil(optionCount / maxCount);
  return Math.ceil(optionCount / rowCount);
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  card: { flexGrow: 1 },
  label: { maxWidth: '100%' },
});
