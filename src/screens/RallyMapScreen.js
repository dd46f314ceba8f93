import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  LoadingView,
  MapButtons,
  MapOverlay,
  PinCard,
  RouteMap,
  useMapPadding,
  useReviewMap,
} from '../components';
import { getRegionAround } from '../route';

const PIN_SPAN_DEG = 0.012;

/** An ended rally on a full-screen map. `route.params.pinKey` opens it at one pin. */
export function RallyMapScreen({ route: { params } }) {
  const { chunks, pins, region, status } = useReviewMap(params.rallyId);
  const [selectedKey, setSelectedKey] = useState(params.pinKey);
  /** Undefined until the user moves the camera; null after a pan. */
  const [chosenTarget, setChosenTarget] = useState();
  const selectedPin = pins.find(({ key }) => key === selectedKey);
  const padding = useMapPadding(0, selectedPin);

  const { lat, lon } = pins.find(({ key }) => key === params.pinKey) ?? {};
  const pinRegion = useMemo(
    () => (lat === undefined ? null : getRegionAround({ lat, lon }, PIN_SPAN_DEG)),
    [lat, lon],
  );
  const initialRegion = pinRegion ?? region;

  return (
    <View style={styles.screen}>
      {initialRegion ? (
        <RouteMap
          initialRegion={initialRegion}
          target={chosenTarget === undefined ? initialRegion : chosenTarget}
          chunks={chunks}
          pins={pins}
          padding={padding}
          isUnderPanel={Boolean(selectedPin)}
          onPan={() => setChosenTarget(null)}
          onPressMap={() => setSelectedKey(null)}
          onPressPin={setSelectedKey}
        />
      ) : null}
      {!initialRegion && status === 'loading' ? (
        <View style={StyleSheet.absoluteFill}>
          <LoadingView />
        </View>
      ) : null}
      <MapOverlay>
        {selectedPin ? (
          <PinCard pin={selectedPin} onClose={() => setSelectedKey(null)} />
        ) : (
          <MapButtons onFitRoute={() => setChosenTarget(region && { ...region })} />
        )}
      </MapOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
