import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { AppText, Chevron, Digits, StatusLabel, Touchable } from '../../components';
import { formatDate, formatDistance, formatHoursAndMinutes } from '../../format';
import { selectUnits } from '../../redux';
import { colors, radii, spacing } from '../../theme';
import { RouteThumbnail } from './RouteThumbnail';

function DeleteAction({ onPress }) {
  const { t } = useTranslation();
  return (
    // A screen reader reaches the same action through the row itself.
    <Touchable aria-hidden testID="swipe-delete" style={styles.deleteAction} onPress={onPress}>
      <Icon source="trash-can-outline" size={24} color={colors.onAccent} />
      <AppText variant="heading" color={colors.onAccent}>
        {t('common.delete')}
      </AppText>
    </Touchable>
  );
}

export function RallyRow({ rally, onOpen, onDelete }) {
  const { t, i18n } = useTranslation();
  const units = useSelector(selectUnits);
  const isSwipedRef = useRef(false);

  // The end of a swipe, or a tap that closes the swiped row, does not open the rally.
  function handleRowPress() {
    if (!isSwipedRef.current) onOpen(rally);
  }

  function renderDeleteAction(_progress, _translation, swipeable) {
    function handlePress() {
      swipeable.close();
      onDelete(rally);
    }
    return <DeleteAction onPress={handlePress} />;
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
    >
      <Pressable
        role="button"
        accessibilityActions={[
          { name: 'activate', label: t('home.viewRally') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete(rally) : onOpen(rally)
        }
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        onPress={handleRowPress}
      >
        <RouteThumbnail thumbnail={rally.thumbnail} />
        <View style={styles.text}>
          <View style={styles.line}>
            <AppText variant="caption">{formatDate(rally.startedAt, i18n.language)}</AppText>
            {rally.status === 'ended' ? null : <StatusLabel status={rally.status} />}
          </View>
          <AppText variant="heading" numberOfLines={1}>
            {rally.name}
          </AppText>
          <View style={[styles.line, styles.figures]}>
            <Digits
              value={formatDistance(rally.totalM, units)}
              unit={units}
              size={25}
              color={colors.primary}
            />
            <Digits value={formatHoursAndMinutes(rally.movingMs)} size={19} />
          </View>
        </View>
        <Chevron />
      </Pressable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  swipeable: { borderRadius: radii.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  text: { flex: 1, marginLeft: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  figures: { marginTop: spacing.xs, rowGap: spacing.xs },
  deleteAction: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
});
