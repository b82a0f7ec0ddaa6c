import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { colors, fontSizes } from '../../theme';

/**
 * On Android, react-native-svg draws text character by character, which breaks Indic conjuncts. So
 * the library draws only numbers, and every word of a chart is a `ThemedText`.
 */
export const CHART_THEME: CartesianChartTheme = {
  background: 'transparent',
  plotBackground: colors.surface,
  grid: colors.border,
  axis: colors.inputBorder,
  text: colors.text,
  mutedText: colors.textSecondary,
  typography: { fontFamily: 'devanagari-regular', axisLabelSize: fontSizes.caption },
};
