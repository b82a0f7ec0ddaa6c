import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { ThemedText } from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import { DISTRICT_ZOOM, getPointsPerKm } from '../geometry/camera';
import { layOutLabels, type PlaceLabel } from '../geometry/labelLayout';
import { buildPathData } from '../geometry/shapes';
import type { MapScene } from '../hooks/useMapScene';
import { MAP_COLORS, PLACE_STYLES } from '../mapStyles';

export const MapDrawing = memo(function MapDrawing({ scene }: { scene: MapScene }) {
  const { camera, size, overview, places } = scene;
  const labels = layOutLabels(places, camera, size, useLanguage());
  const pointsPerKm = getPointsPerKm(camera);

  return (
    <View aria-hidden style={[styles.drawing, size]}>
      <Svg {...size}>
        <Path d={buildPathData(overview.land, camera, size)} fill={MAP_COLORS.foreignLand} />
        {overview.stateGroups.map((outlines, index) => (
          <Path
            key={index}
            d={buildPathData(outlines, camera, size)}
            fill={MAP_COLORS.states[index]}
            stroke={MAP_COLORS.border}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        ))}
        {camera.zoom >= DISTRICT_ZOOM && (
          <Path d={buildPathData(overview.grid, camera, size)} stroke={MAP_COLORS.grid} />
        )}
        {labels.map(
          ({ place, dot }, index) =>
            place.radiusKm > 0 && (
              <Circle
                key={index}
                cx={dot.x}
                cy={dot.y}
                r={place.radiusKm * pointsPerKm}
                fill={MAP_COLORS.builtUpArea}
                stroke={MAP_COLORS.builtUpAreaBorder}
              />
            ),
        )}
        <Path
          d={buildPathData(overview.rivers, camera, size)}
          fill="none"
          stroke={MAP_COLORS.river}
          strokeWidth={camera.zoom / 4}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {labels.map(({ place, dot }, index) => (
          <Circle
            key={index}
            cx={dot.x}
            cy={dot.y}
            r={PLACE_STYLES[place.kind].dotRadius}
            fill={colors.surface}
            stroke={colors.textSecondary}
            strokeWidth={PLACE_STYLES[place.kind].dotRadius / 2}
          />
        ))}
      </Svg>
      {labels.map((label, index) => (
        <PlaceText key={index} {...label} />
      ))}
    </View>
  );
});

/** Native text, because SVG text is drawn glyph by glyph on Android, which breaks Indic scripts. */
function PlaceText({ place, text, bounds }: PlaceLabel) {
  const { textSize, isBold } = PLACE_STYLES[place.kind];
  // The width is an estimate, so the box is wider than `bounds` to keep the text on one line.
  const box = {
    top: bounds.top,
    left: bounds.left - spacing.xl,
    width: bounds.right - bounds.left + 2 * spacing.xl,
  };
  return (
    <ThemedText
      size={textSize}
      bold={isBold}
      align="center"
      allowFontScaling={false}
      style={[styles.label, box]}
    >
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  drawing: { backgroundColor: MAP_COLORS.sea, pointerEvents: 'none' },
  label: { position: 'absolute' },
});
