import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  CorrectDistanceSheet,
  getRouteRegion,
  GpsBadge,
  IconButton,
  MapButtons,
  MapOverlay,
  MESSAGE_BAR_HEIGHT,
  MessageRow,
  PinCard,
  RouteMap,
  SheetBackground,
  useMapPadding,
} from '../../components';
import { useExitWhenRallyEnds, useRallyPins, useRallyRoute } from '../../hooks';
import { dropMarker, selectIsRallyActive, selectLastFix, selectRally } from '../../redux';
import { getRegionAround } from '../../route';
import { colors, spacing } from '../../theme';
import { MAP_READOUT_HEIGHT, MapReadout } from './MapReadout';
import { SearchField, SearchResults } from './PlaceSearch';
import { useLiveCamera } from './useLiveCamera';

const PLACE_SPAN_DEG = 0.05;
const NO_SEARCH = { query: '', isOpen: false, place: null };

function useTransientPins(position, place) {
  const { t } = useTranslation();
  return useMemo(
    () =>
      [
        place && { ...place, key: `place-${place.id}`, kind: 'place', label: place.name },
        position && { ...position, key: 'position', kind: 'position', label: t('map.position') },
      ].filter(Boolean),
    [place, position, t],
  );
}

function MapMessageRow({ routeStatus }) {
  const { t } = useTranslation();
  const routeNotices = {
    loading: { id: 'route', tone: 'muted', icon: 'map-marker-path', text: t('map.routeLoading') },
    error: { id: 'route', tone: 'error', icon: 'alert-circle-outline', text: t('map.routeFailed') },
  };
  return (
    <MessageRow
      notice={routeNotices[routeStatus]}
      hint={{ id: 'hint', tone: 'muted', icon: 'gesture-tap', text: t('map.hint') }}
      mutedBackground={colors.surfaceVariant}
    />
  );
}

function CameraButtons({ camera, onFitRoute }) {
  const { t } = useTranslation();
  return (
    <MapButtons onFitRoute={onFitRoute}>
      <IconButton
        variant="secondary"
        icon={camera.isFollowing ? 'near-me' : 'crosshairs-gps'}
        color={camera.isFollowing ? colors.primary : colors.text}
        label={t(camera.isFollowing ? 'map.following' : 'map.follow')}
        onPress={camera.followPosition}
      />
    </MapButtons>
  );
}

function LiveMap() {
  const dispatch = useDispatch();
  const rallyId = useSelector(selectRally).id;
  const position = useSelector(selectLastFix);
  const route = useRallyRoute(rallyId);
  const rallyPins = useRallyPins(rallyId);
  const camera = useLiveCamera(position);
  const [search, setSearch] = useState(NO_SEARCH);
  const [selectedKey, setSelectedKey] = useState(null);
  const [correctionTarget, setCorrectionTarget] = useState(null);

  const transientPins = useTransientPins(position, search.place);
  const pins = useMemo(() => [...transientPins, ...rallyPins], [transientPins, rallyPins]);
  const selectedPin = rallyPins.find(({ key }) => key === selectedKey);
  const padding = useMapPadding(MAP_READOUT_HEIGHT + spacing.sm + MESSAGE_BAR_HEIGHT, selectedPin);

  const selectPin = useCallback((key) => {
    Keyboard.dismiss();
    setSearch((current) => ({ ...current, isOpen: false }));
    setSelectedKey(key);
  }, []);

  // The first tap closes whatever covers the map, and drops no marker.
  function handleMapPress(pressedPosition) {
    if (search.isOpen || selectedPin) selectPin(null);
    else dispatch(dropMarker(pressedPosition));
  }

  function choosePlace(place) {
    selectPin(null);
    setSearch({ query: place.name, isOpen: false, place });
    camera.showRegion(getRegionAround(place, PLACE_SPAN_DEG));
  }

  function renderPanel() {
    if (search.isOpen) return <SearchResults query={search.query} onChoose={choosePlace} />;
    if (selectedPin) return <PinCard pin={selectedPin} onClose={() => selectPin(null)} />;
    const fitRoute = () => camera.showRegion(getRouteRegion(route.chunks, pins));
    return (
      <>
        <View style={styles.badge}>
          <GpsBadge isHiddenWhenGood />
        </View>
        <CameraButtons camera={camera} onFitRoute={fitRoute} />
      </>
    );
  }

  return (
    <>
      <SheetBackground isCovered={correctionTarget !== null}>
        <RouteMap
          initialRegion={camera.initialRegion}
          target={selectedPin ?? camera.target}
          chunks={route.chunks}
          pins={pins}
          padding={padding}
          isUnderPanel={search.isOpen || Boolean(selectedPin)}
          onPan={camera.stopFollowing}
          onPressMap={handleMapPress}
          onPressPin={selectPin}
        />
        <KeyboardAvoidingView behavior="padding" enabled={search.isOpen} style={styles.controls}>
          <MapOverlay
            header={
              <SearchField
                query={search.query}
                onChange={(query) => setSearch({ ...search, query, isOpen: true })}
                onFocus={() => setSearch({ ...search, isOpen: true })}
                onClear={() => setSearch(NO_SEARCH)}
              />
            }
          >
            {renderPanel()}
            <MapMessageRow routeStatus={route.status} />
            <MapReadout onCorrect={setCorrectionTarget} />
          </MapOverlay>
        </KeyboardAvoidingView>
      </SheetBackground>
      {correctionTarget ? (
        <CorrectDistanceSheet
          initialTarget={correctionTarget}
          onClose={() => setCorrectionTarget(null)}
        />
      ) : null}
    </>
  );
}

export function MapScreen() {
  useExitWhenRallyEnds();
  return useSelector(selectIsRallyActive) ? <LiveMap /> : null;
}

const styles = StyleSheet.create({
  controls: { flex: 1, pointerEvents: 'box-none' },
  badge: { alignSelf: 'flex-end', marginBottom: 'auto', pointerEvents: 'none' },
});
