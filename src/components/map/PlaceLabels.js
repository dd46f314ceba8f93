import { StyleSheet, View } from 'react-native';

import { usePlacesInRegionQuery } from '../../redux';
import { snapRegion } from '../../route';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';

const LABEL_WIDTH = 140;
const LABEL_HEIGHT = 28;

/** Keeps the first of any labels that would overlap; `labels` come largest place first. */
function removeOverlaps(labels) {
  const retained = [];
  for (const label of labels) {
    const overlaps = ({ x, y }) =>
      Math.abs(x - label.x) < LABEL_WIDTH * 0.8 && Math.abs(y - label.y) < LABEL_HEIGHT;
    if (!retained.some(overlaps)) retained.push(label);
  }
  return retained;
}

/** Names of nearby places. They appear once the gazetteer has opened; the map never waits. */
export function PlaceLabels({ viewport }) {
  const { data: places = [] } = usePlacesInRegionQuery(snapRegion(viewport.region));
  const labels = places
    .map((place) => ({ ...place, ...viewport.toPixel(place) }))
    .filter((label) => viewport.isVisible(label));
  return removeOverlaps(labels).map(({ id, name, x, y }) => (
    <View key={id} style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - 2 }]}>
      <View style={styles.dot} />
      <AppText variant="caption" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.mutedText },
  name: { paddingHorizontal: spacing.xs, borderRadius: 4, backgroundColor: colors.mapBackground },
});
