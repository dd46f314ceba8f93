import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** What the app has sent to the native map. */
export const mapLog = { coordinateCount: 0, pinRenderCount: 0, cameraCalls: [] };

/** Like the real map, it renders its children only after `mapReady`. */
export default function MapView({ ref, children, onMapReady, ...props }) {
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(ref, () => ({
    animateCamera: (camera) => mapLog.cameraCalls.push(camera),
    animateToRegion: (region) => mapLog.cameraCalls.push(region),
  }));

  function handleMapReady() {
    setIsReady(true);
    onMapReady();
  }

  return (
    <View {...props} onMapReady={handleMapReady}>
      {isReady ? children : null}
    </View>
  );
}

function logLineRender(coordinates) {
  mapLog.coordinateCount += coordinates.length;
}

function logPinRender() {
  mapLog.pinRenderCount += 1;
}

export function Polyline({ coordinates }) {
  logLineRender(coordinates);
  return <View testID="map-child" accessibilityLabel="line" />;
}

export function Marker(props) {
  logPinRender();
  return <View testID="map-child" {...props} />;
}

export function UrlTile(props) {
  return <View testID="tiles" {...props} />;
}
