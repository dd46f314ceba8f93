import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../../hooks';
import { panCamera, zoomCamera } from '../../route';
import { colors } from '../../theme';
import { PlaceLabels } from './PlaceLabels';
import { SchematicCanvas } from './SchematicCanvas';
import { SchematicControls, useScaleBar } from './SchematicControls';
import { SchematicPins } from './SchematicPins';
import { useSchematicCamera } from './useSchematicCamera';

const MAX_TAP_SLIDE = 10;

/**
 * A map without a basemap, for Android builds that have no Google Maps key.
 *
 * @param {object} props
 * @param {import('../../route/region').Region} props.initialRegion
 * @param {object | null} props.target Each new object moves the camera: a region is fitted, and a
 *   position is centred at the current zoom.
 * @param {import('../../route/chunks').RouteChunk[]} props.chunks
 * @param {{ key: string, kind: string, lat: number, lon: number, label: string }[]} props.pins
 * @param {{ top: number, bottom: number }} props.padding The parts that other views cover.
 * @param {boolean} [props.isUnderPanel] Hides the zoom buttons and the scale bar.
 */
export function SchematicMap({
  initialRegion,
  target,
  chunks,
  pins,
  padding,
  isInteractive,
  isUnderPanel,
  onPressMap,
  onPressPin,
  onPan,
  onRegionChange,
}) {
  const [{ width, height, isMeasured }, handleLayout] = useLayoutSize();
  const frame = { width, height, padding };
  const { projection, viewport, moveCamera } = useSchematicCamera(initialRegion, target, frame);
  const scaleBar = useScaleBar(viewport.scale);
  const zoomBy = (factor) => moveCamera((camera) => zoomCamera(camera, factor));

  useEffect(() => onRegionChange(viewport.region));

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .enabled(isInteractive)
    .maxDistance(MAX_TAP_SLIDE)
    .onEnd((pixel, isSuccessful) => {
      if (isSuccessful) onPressMap?.(viewport.toPosition(pixel));
    });
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .enabled(isInteractive)
    .averageTouches(true)
    .onStart(() => onPan?.())
    .onChange(({ changeX, changeY }) =>
      moveCamera((camera) => panCamera(camera, changeX, changeY)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isInteractive)
    .onChange(({ scaleChange }) => zoomBy(scaleChange));

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map, !isMeasured && styles.unmeasured]}
      onLayout={handleLayout}
    >
      <PlaceLabels viewport={viewport} />
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View testID="schematic-map" collapsable={false} style={StyleSheet.absoluteFill}>
          <SchematicCanvas
            viewport={viewport}
            projection={projection}
            chunks={chunks}
            gridSpacing={scaleBar.width}
          />
        </View>
      </GestureDetector>
      <SchematicPins pins={pins} viewport={viewport} onPress={onPressPin} />
      {isUnderPanel ? null : (
        <SchematicControls
          scaleBar={scaleBar}
          bottom={padding.bottom}
          onZoom={isInteractive ? zoomBy : null}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.mapBackground },
  unmeasured: { opacity: 0 },
});
