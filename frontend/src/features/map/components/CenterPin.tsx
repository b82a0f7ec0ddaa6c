import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, tones } from '../../../theme';
import { PIN_SIZE } from '../mapStyles';

/** A pin whose tip marks the centre of its parent. */
export function CenterPin() {
  return (
    <View aria-hidden style={styles.pin}>
      <Svg {...PIN_SIZE} viewBox="0 0 36 48">
        <Path
          d="M18 47C12 37 2 29 2 18a16 16 0 0 1 32 0c0 11-10 19-16 29Z"
          fill={tones.primary.foreground}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={18} cy={18} r={6} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_SIZE.width / 2,
    pointerEvents: 'none',
  },
});
