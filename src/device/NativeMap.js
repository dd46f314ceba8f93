import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';

import { PIN_STYLES, ROUTE_WIDTH } from '../components/map/pinStyles';
import { colors } from '../theme';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';

const CAMERA_ANIMATION_MS = 250;
// Android applies a new padding after a camera command of the same commit, which cancels it.
const CAMERA_DELAY_MS = 50;
// iOS reports a tap on a pin as a tap on the map as well, after its double-tap delay.
const PIN_PRESS_SUPPRESSION_MS = 600;
const TILE_MAX_AGE_S = 30 * 24 * 3600;

function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

function toNativeRegion(region) {
  return {
    ...toCoordinate(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lonDelta,
  };
}

function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return { lat: latitude, lon: longitude, latDelta: latitudeDelta, lonDelta: longitudeDelta };
}

function moveCamera(map, target) {
  if (target.latDelta) map.animateToRegion(toNativeRegion(target), CAMERA_ANIMATION_MS);
  else map.animateCamera({ center: toCoordinate(target) }, { duration: CAMERA_ANIMATION_MS });
}

const RouteLine = memo(function RouteLine({ chunk }) {
  return (
    <Polyline
      coordinates={chunk.positions.map(toCoordinate)}
      strokeColor={colors.primary}
      strokeWidth={ROUTE_WIDTH}
      lineCap="round"
      lineJoin="round"
    />
  );
});

const Pin = memo(function Pin({ pin, onPress }) {
  const { image, anchorY, height } = PIN_STYLES[pin.kind];
  return (
    <Marker
      coordinate={toCoordinate(pin)}
      image={image}
      accessibilityLabel={pin.label}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress(pin.key)}
    />
  );
});

function CachedTiles({ urlTemplate, isOffline }) {
  return (
    <UrlTile
      urlTemplate={urlTemplate}
      tileCachePath={new Directory(Paths.cache, 'tiles').uri}
      tileCacheMaxAge={TILE_MAX_AGE_S}
      offlineMode={isOffline}
      shouldReplaceMapContent
      zIndex={-1}
    />
  );
}

/** The phone's own map. It takes the props that `SchematicMap` documents. */
export function NativeMap({
  initialRegion,
  target,
  chunks,
  pins,
  padding,
  isInteractive,
  isOffline,
  onPressMap,
  onPressPin,
  onPan,
  onRegionChange,
}) {
  const { tileUrl } = Constants.expoConfig.extra;
  const mapRef = useRef(null);
  const pinPressedAtRef = useRef(-Infinity);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const canMove = isReady && hasLayout;
  const features = useAppendOnlyOrder(useMemo(() => [...chunks, ...pins], [chunks, pins]));

  useEffect(() => {
    if (!canMove || !target) return undefined;
    const timer = setTimeout(() => moveCamera(mapRef.current, target), CAMERA_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canMove, target]);

  const handlePinPress = useCallback(
    (key) => {
      pinPressedAtRef.current = Date.now();
      onPressPin?.(key);
    },
    [onPressPin],
  );

  function handlePress({ nativeEvent: { action = 'press', coordinate } }) {
    const isAfterPinPress = Date.now() - pinPressedAtRef.current < PIN_PRESS_SUPPRESSION_MS;
    if (action !== 'press' || isAfterPinPress) return;
    onPressMap?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="dark"
      mapType={tileUrl && Platform.OS === 'android' ? 'none' : 'standard'}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={isReady ? { left: 0, right: 0, ...padding } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setHasLayout(nativeEvent.layout.height > 0)}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onPanDrag={onPan}
      onRegionChangeComplete={(region) => onRegionChange(fromNativeRegion(region))}
    >
      {tileUrl ? <CachedTiles urlTemplate={tileUrl} isOffline={isOffline} /> : null}
      {features.map((feature) =>
        feature.positions ? (
          <RouteLine key={feature.key} chunk={feature} />
        ) : (
          <Pin key={feature.key} pin={feature} onPress={handlePinPress} />
        ),
      )}
    </MapView>
  );
}
