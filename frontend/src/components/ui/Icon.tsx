import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  type ForegroundColor,
  getForegroundColor,
  type Tone,
  tones,
} from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** How a kind or a state is marked wherever it appears. */
export interface IconStyle {
  icon: IconName;
  tone: Tone;
}

interface IconProps {
  name: IconName;
  color?: ForegroundColor;
  size?: number;
}

/** A decorative icon. The text or control beside it carries the meaning. */
export function Icon({ name, color = 'secondary', size = 20 }: IconProps) {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={getForegroundColor(color)} />
  );
}

/** An icon on a tinted square, for the start of a list row. */
export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} color={tone} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: cornerRadius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
