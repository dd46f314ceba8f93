import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { formatDistanceWithUnit, formatDuration } from '../../format';
import {
  addUncountedDistance,
  dismissUncountedDistance,
  resumeRally,
  selectReading,
  selectTrip,
  selectUnits,
} from '../../redux';

const MIN_DISPLAYED_UNCOUNTED_M = 50;

/** Returns the message about distance that is not being counted, or was not. */
export function useDistanceMessage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { status, uncountedM } = useSelector(selectReading);
  const { uncountedCause } = useSelector(selectTrip);
  const distance = formatDistanceWithUnit(uncountedM, useSelector(selectUnits));
  const hasUncounted = uncountedM >= MIN_DISPLAYED_UNCOUNTED_M;

  if (status === 'paused') {
    return {
      id: 'paused',
      tone: 'warning',
      icon: 'pause-circle',
      text: hasUncounted ? t('messages.pausedUncounted', { distance }) : t('messages.paused'),
      action: { label: t('cockpit.resume'), onPress: () => dispatch(resumeRally()) },
    };
  }
  if (!hasUncounted) return null;
  const cause =
    uncountedCause?.type === 'gap'
      ? t('messages.gapCause', { duration: formatDuration(uncountedCause.durationMs) })
      : t('messages.pauseCause');
  return {
    id: 'uncounted',
    tone: 'caution',
    text: `${cause}\n${t('messages.uncounted', { distance })}`,
    action: { label: t('messages.add'), onPress: () => dispatch(addUncountedDistance()) },
    onDismiss: () => dispatch(dismissUncountedDistance()),
  };
}
