import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { formatDistanceWithUnit } from '../../format';
import {
  cockpitChanged,
  requestFullLocationAccess,
  selectCockpit,
  selectDevice,
  selectReading,
  selectUnits,
} from '../../redux';
import { MessageBar } from './MessageBar';
import { useDistanceMessage } from './useDistanceMessage';
import { useFaultMessage } from './useFaultMessage';
import { useUndoMessage } from './useUndoMessage';

function useLockWarningMessage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { locationAccess, hasBackgroundFailed } = useSelector(selectDevice);
  const { isLockWarningDismissed } = useSelector(selectCockpit);
  const isBackgroundUnreliable = locationAccess === 'whileUsing' || hasBackgroundFailed;
  if (!isBackgroundUnreliable || isLockWarningDismissed) return null;
  return {
    id: 'lockWarning',
    tone: 'caution',
    text: t('messages.lockWarning'),
    action: { label: t('messages.fix'), onPress: () => dispatch(requestFullLocationAccess()) },
    onDismiss: () => dispatch(cockpitChanged({ isLockWarningDismissed: true })),
  };
}

function useLastIntervalMessage() {
  const { t } = useTranslation();
  const units = useSelector(selectUnits);
  const lastIntervalM = useSelector((state) => selectReading(state).lastIntervalM);
  if (lastIntervalM === null) return null;
  return {
    id: 'lastInterval',
    tone: 'muted',
    icon: 'history',
    text: t('messages.lastInterval'),
    value: formatDistanceWithUnit(lastIntervalM, units),
  };
}

/**
 * Shows the highest-priority message of the cockpit and the live map. A screen's own `notice`
 * ranks above the last interval, and its `hint` below.
 */
export function MessageRow({ notice, hint, mutedBackground }) {
  const messagesByPriority = [
    useUndoMessage(),
    useFaultMessage(),
    useDistanceMessage(),
    useLockWarningMessage(),
    notice,
    useLastIntervalMessage(),
    hint,
  ];
  return (
    <MessageBar message={messagesByPriority.find(Boolean)} mutedBackground={mutedBackground} />
  );
}
