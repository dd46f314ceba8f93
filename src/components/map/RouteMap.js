import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useIsScreenVisible } from '../../hooks';
import { selectIsOffline } from '../../redux';
import { getBoundingRegion } from '../../route';
import { useServices } from '../../services';
import { colors } from '../../theme';

const NO_PADDING = { top: 0, bottom: 0 };

/** Returns the region that shows the whole route and every pin, or null if there are neither. */
export function getRouteRegion(chunks, pins) {
  return getBoundingRegion([...chunks.flatMap(({ corners }) => corners), ...pins]);
}

function MountedMap({ getLastCamera, initialRegion, target, ...mapProps }) {
  const { MapView } = useServices();
  const [lastCamera] = useState(getLastCamera);
  return (
    <MapView
      {...mapProps}
      initialRegion={lastCamera?.region ?? initialRegion}
      // The user may have moved on from the target that was applied before the map was hidden.
      target={target === lastCamera?.target ? null : target}
    />
  );
}

/**
 * The route with its start and its pins. The map is mounted only while the screen is visible,
 * because the Android map corrupts its child list when it is covered or in the background.
 */
export function RouteMap({
  chunks,
  pins,
  padding = NO_PADDING,
  isInteractive = true,
  ...mapProps
}) {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const isOffline = useSelector(selectIsOffline);
  const lastCameraRef = useRef(null);

  const startPosition = chunks[0]?.positions[0];
  const startPin = useMemo(
    () => startPosition && { ...startPosition, key: 'start', kind: 'start', label: t('map.start') },
    [startPosition, t],
  );
  const allPins = useMemo(() => (startPin ? [startPin, ...pins] : pins), [startPin, pins]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      {isVisible ? (
        <MountedMap
          {...mapProps}
          chunks={chunks}
          pins={allPins}
          padding={padding}
          isInteractive={isInteractive}
          isOffline={isOffline}
          getLastCamera={() => lastCameraRef.current}
          onRegionChange={(region) => {
            lastCameraRef.current = { region, target: mapProps.target };
          }}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.mapBackground },
});
