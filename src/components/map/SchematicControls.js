import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { convertToMetres } from '../../format';
import { selectUnits } from '../../redux';
import { roundDownToStep } from '../../route';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';

const MAX_SCALE_BAR_WIDTH = 120;

/** Returns a round distance and its `width` in pixels, which is also the spacing of the grid. */
export function useScaleBar(scale) {
  const units = useSelector(selectUnits);
  const length = roundDownToStep(MAX_SCALE_BAR_WIDTH / scale / convertToMetres(1, units));
  const isMetres = units === 'km' && length < 1;
  const label = isMetres ? `${Math.round(length * 1000)} m` : `${+length.toFixed(3)} ${units}`;
  return { label, width: convertToMetres(length, units) * scale };
}

export function SchematicControls({ scaleBar, bottom, onZoom }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.controls, { bottom: bottom + spacing.sm }]}>
      {onZoom ? (
        <View style={styles.buttons}>
          <IconButton
            variant="secondary"
            icon="plus"
            label={t('map.zoomIn')}
            onPress={() => onZoom(2)}
          />
          <IconButton
            variant="secondary"
            icon="minus"
            label={t('map.zoomOut')}
            onPress={() => onZoom(0.5)}
          />
        </View>
      ) : null}
      <View style={styles.scale}>
        <AppText variant="caption">{scaleBar.label}</AppText>
        <View style={[styles.scaleBar, { width: scaleBar.width }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.sm },
  scale: { marginBottom: spacing.xs, pointerEvents: 'none' },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.mutedText },
});
