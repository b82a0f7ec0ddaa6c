import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { disabledOpacity, pressedOpacity, touchTarget } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and feedback while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        { minHeight: touchTarget, minWidth: touchTarget },
        style,
        pressed && { opacity: pressedOpacity },
        pressableProps.disabled && { opacity: disabledOpacity },
      ]}
    />
  );
}
