import { MESSAGE_BAR_HEIGHT } from '../../components';
import { COMPACT_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../../theme';

const RESET_TARGET_FRACTION = 0.45;

/**
 * The pager keeps one size in every layout, so that a swipe never resizes it. In the Driver
 * layout the taller reset target covers the pager's lower part.
 */
export function getCockpitGeometry({ width, height }, insets) {
  const isCompact = height < COMPACT_HEIGHT;
  const headerHeight = MIN_TOUCH_SIZE + (isCompact ? spacing.xs : spacing.sm);
  const messageRowHeight = MESSAGE_BAR_HEIGHT + (isCompact ? spacing.xs : spacing.sm);
  const resetTargetHeight = Math.round(height * RESET_TARGET_FRACTION);
  const resetStripHeight = (isCompact ? 64 : 78) + insets.bottom;
  return {
    isCompact,
    contentWidth: width - 2 * spacing.lg,
    headerHeight,
    messageRowHeight,
    resetTargetHeight,
    resetStripHeight,
    driverReadoutHeight: height - insets.top - headerHeight - messageRowHeight - resetTargetHeight,
    waypointButtonHeight: isCompact ? 88 : 104,
  };
}
