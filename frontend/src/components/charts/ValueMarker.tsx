import { Circle, Rect, Text } from 'react-native-svg';
import { colors, fontSizes, getFontFamily } from '../../theme';

const BADGE_WIDTH = 48;
const BADGE_HEIGHT = 20;
/** From the centre of the dot to the centre of its badge. */
const BADGE_OFFSET = 18;

interface ValueMarkerProps {
  x: number;
  y: number;
  color: string;
  text: string;
  /** True when the previous value is higher, so that the badge belongs below the dot. */
  isFalling: boolean;
  chartSize: { width: number; height: number };
}

/** A dot with its value on a badge that stays inside the chart. */
export function ValueMarker({ x, y, color, text, isFalling, chartSize }: ValueMarkerProps) {
  const badgeX = Math.min(x, chartSize.width - BADGE_WIDTH / 2);
  const clearance = BADGE_OFFSET + BADGE_HEIGHT / 2;
  const isBadgeBelow = y < clearance || (isFalling && y + clearance <= chartSize.height);
  const badgeY = isBadgeBelow ? y + BADGE_OFFSET : y - BADGE_OFFSET;
  return (
    <>
      <Circle cx={x} cy={y} r={6} fill={color} stroke={colors.surface} strokeWidth={2} />
      <Rect
        x={badgeX - BADGE_WIDTH / 2}
        y={badgeY - BADGE_HEIGHT / 2}
        width={BADGE_WIDTH}
        height={BADGE_HEIGHT}
        rx={6}
        fill={color}
      />
      <Text
        x={badgeX}
        y={badgeY + fontSizes.caption / 3}
        textAnchor="middle"
        fontFamily={getFontFamily(text, true)}
        fontSize={fontSizes.caption}
        fill={colors.textInverse}
      >
        {text}
      </Text>
    </>
  );
}
