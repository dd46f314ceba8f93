import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { getThumbnailPathData } from '../../route';
import { colors, radii } from '../../theme';

const FRAME_SIZE = 72;

/** `thumbnail` is the JSON text stored with the rally. */
export const RouteThumbnail = memo(function RouteThumbnail({ thumbnail }) {
  const pathData = getThumbnailPathData(JSON.parse(thumbnail), FRAME_SIZE);
  return (
    <View aria-hidden style={styles.frame}>
      {pathData ? (
        <Svg width={FRAME_SIZE} height={FRAME_SIZE}>
          <Path
            testID="route-thumbnail"
            d={pathData}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon source="map-marker-path" size={28} color={colors.mutedText} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.message,
    backgroundColor: colors.surfaceVariant,
  },
});
