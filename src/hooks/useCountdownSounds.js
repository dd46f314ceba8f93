import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { playSound, selectRunningRun } from '../redux';
import { getCountdownCue, getRunProgress, hasNextWaypoint } from '../regularity';
import { useServices } from '../services';

const POLL_INTERVAL_MS = 25;

/** Sounds the last seconds before each waypoint, on whichever screen is open. */
export function useCountdownSounds() {
  const dispatch = useDispatch();
  const { clock } = useServices();
  const run = useSelector(selectRunningRun);

  useEffect(() => {
    if (!run || !hasNextWaypoint(run)) return undefined;
    let previousMs = getRunProgress(run, clock.now()).remainingMs;
    const timer = setInterval(() => {
      const { remainingMs } = getRunProgress(run, clock.now());
      const cue = getCountdownCue(previousMs, remainingMs);
      previousMs = remainingMs;
      if (cue) dispatch(playSound(cue));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, dispatch, run]);
}
