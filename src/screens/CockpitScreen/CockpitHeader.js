import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { GpsBadge, IconButton, Touchable } from '../../components';
import {
  changeCockpitView,
  pauseRally,
  resumeRally,
  selectCockpit,
  selectRallyStatus,
  selectRunningRun,
} from '../../redux';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';

function ModeIndicator({ isRegularity }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isTestRunning = useSelector((state) => selectRunningRun(state) !== null);
  return (
    <Touchable
      aria-label={t(isRegularity ? 'cockpit.toNormal' : 'cockpit.toRegularity')}
      style={styles.indicator}
      onPress={() => dispatch(changeCockpitView({ mode: isRegularity ? 'normal' : 'regularity' }))}
    >
      <View style={[styles.dot, !isRegularity && styles.currentDot]} />
      {isTestRunning && !isRegularity ? (
        <Icon source="timer-outline" size={20} color={colors.success} />
      ) : (
        <View style={[styles.dot, isRegularity && styles.currentDot]} />
      )}
    </Touchable>
  );
}

function PauseButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPaused = useSelector(selectRallyStatus) === 'paused';
  return (
    <IconButton
      variant={isPaused ? 'warning' : 'secondary'}
      icon={isPaused ? 'play' : 'pause'}
      label={t(isPaused ? 'cockpit.resumeCounting' : 'cockpit.pause')}
      onPress={() => dispatch(isPaused ? resumeRally() : pauseRally())}
    />
  );
}

function NormalModeButtons({ isDriver }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        variant="secondary"
        icon={isDriver ? 'notebook-outline' : 'steering'}
        label={t(isDriver ? 'cockpit.toCopilot' : 'cockpit.toDriver')}
        onPress={() => dispatch(changeCockpitView({ layout: isDriver ? 'copilot' : 'driver' }))}
      />
      <IconButton
        variant="secondary"
        icon="map-outline"
        label={t('cockpit.map')}
        onPress={() => navigation.navigate('Map')}
      />
    </>
  );
}

export function CockpitHeader({ geometry, onStop }) {
  const { t } = useTranslation();
  const { mode, layout } = useSelector(selectCockpit);
  const isRegularity = mode === 'regularity';
  const isNarrow = geometry.contentWidth < 350;
  return (
    <View style={[styles.header, isNarrow && styles.narrow, { height: geometry.headerHeight }]}>
      <View style={styles.status}>
        <GpsBadge />
        <ModeIndicator isRegularity={isRegularity} />
      </View>
      <PauseButton />
      {isRegularity ? null : <NormalModeButtons isDriver={layout === 'driver'} />}
      <IconButton
        variant="secondary"
        icon="stop"
        color={colors.error}
        label={t('cockpit.stop')}
        onPress={onStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md },
  narrow: { gap: 3, paddingHorizontal: spacing.sm },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.mutedText },
  currentDot: { width: 16, backgroundColor: colors.text },
});
