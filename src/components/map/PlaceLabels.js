import { StyleSheet, View } from 'react-native';

import { usePlacesInRegionQuery } from '../../redux';
import { removeOverlaps, snapRegion } from '../../route';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';

const LABEL_WIDTH = 140;
const LABEL_HEIGHT = 28;
const SIDE_MARGIN = 56;
const CONTROL_AREA = { left: 170, right: 130, height: 72 };

/** A label near an edge would be cut off, or lie under the scale bar and the buttons. */
function isClearOfEdges({ x, y }, { width, height, padding }) {
  const isOverControls = x < CONTROL_AREA.left || x > width - CONTROL_AREA.right;
  const maxY = height - padding.bottom - (isOverControls ? CONTROL_AREA.height : LABEL_HEIGHT);
  return x > SIDE_MARGIN && x < width - SIDE_MARGIN && y > padding.top && y < maxY;
}

/** Names of nearby places. They appear once the gazetteer has opened; the map never waits. */
export function PlaceLabels({ viewport }) {
  const { data: places = [] } = usePlacesInRegionQuery(snapRegion(viewport.region));
  const labels = places
    .map((place) => ({ ...place, ...viewport.toPixel(place) }))
    .filter((label) => isClearOfEdges(label, viewport));
  return removeOverlaps(labels, LABEL_WIDTH * 0.8, LABEL_HEIGHT).map(({ id, name, x, y }) => (
    <View key={id} style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - 2 }]}>
      <View style={styles.dot} />
      <AppText variant="caption" numberOfLines={1}>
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
});
