import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingSize } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: SpacingSize | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'none', align, justify, fill, style, ...viewProps }: LayoutProps) {
  const layout = {
    gap: gap === 'none' ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...layoutProps }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...layoutProps}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
