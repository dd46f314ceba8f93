import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  isTrackingPermitted,
  requestFullLocationAccess,
  selectHasSaveFailed,
  selectLocationAccess,
  selectToast,
} from '../../redux';

/** Returns the most urgent fault: a toast, a failing write, or lost location access. */
export function useFaultMessage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const access = useSelector(selectLocationAccess);

  const errorKey = toast?.translationKey ?? (hasSaveFailed && 'messages.saveFailed');
  if (errorKey) {
    return { id: errorKey, tone: 'error', icon: 'alert-circle-outline', text: t(errorKey) };
  }
  if (access === null || isTrackingPermitted(access)) return null;
  return {
    id: 'location',
    tone: 'error',
    icon: 'map-marker-off-outline',
    text: t(`location.${access}.cockpit`),
    action: { label: t('messages.fix'), onPress: () => dispatch(requestFullLocationAccess()) },
  };
}
