import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { connectApp, loadApp } from '../redux';

/** Loads the stored data, then keeps the store connected to the recorder and the device. */
export function useAppStartup() {
  const dispatch = useDispatch();
  const [attemptCount, setAttemptCount] = useState(1);
  const [startup, setStartup] = useState({ isReady: false, error: null });

  useEffect(() => {
    let isCancelled = false;
    let disconnect = null;
    dispatch(loadApp()).then(
      () => {
        if (isCancelled) return;
        disconnect = dispatch(connectApp());
        setStartup({ isReady: true, error: null });
      },
      (error) => setStartup({ isReady: false, error }),
    );
    return () => {
      isCancelled = true;
      disconnect?.();
    };
  }, [dispatch, attemptCount]);

  return { ...startup, retry: () => setAttemptCount(attemptCount + 1) };
}
