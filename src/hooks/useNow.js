import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';

import { selectIsForeground } from '../redux';
import { useServices } from '../services';

export function useIsScreenVisible() {
  const isForeground = useSelector(selectIsForeground);
  return useIsFocused() && isForeground;
}

/** Returns the current time, and re-renders the caller every `intervalMs` while it is visible. */
export function useNow(intervalMs) {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    if (!isVisible) return undefined;
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);

  return clock.now();
}
