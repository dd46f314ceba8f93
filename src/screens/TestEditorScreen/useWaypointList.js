import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import { joinChronometerTime, splitChronometerTime } from '../../format';
import { getNewTargetMs } from '../../regularity';

function createWaypoint(targetMs) {
  return { key: nanoid(), targetMs };
}

/** The editor's waypoints, and the one that the wheels are setting. */
export function useWaypointList(initialTargetsMs) {
  const [waypoints, setWaypoints] = useState(() => initialTargetsMs.map(createWaypoint));
  const [selectedKey, setSelectedKey] = useState(waypoints[0]?.key);
  const targetsMs = waypoints.map(({ targetMs }) => targetMs);

  function addWaypoint() {
    const waypoint = createWaypoint(getNewTargetMs(targetsMs));
    setWaypoints([...waypoints, waypoint]);
    setSelectedKey(waypoint.key);
  }

  function removeWaypoint(key) {
    setWaypoints(waypoints.filter((waypoint) => waypoint.key !== key));
  }

  // Two wheels can spin at once, so each change merges into the latest time.
  function changeTime(key, fields) {
    const mergeTime = (targetMs) =>
      joinChronometerTime({ ...splitChronometerTime(targetMs), ...fields });
    setWaypoints((current) =>
      current.map((waypoint) =>
        waypoint.key === key ? { key, targetMs: mergeTime(waypoint.targetMs) } : waypoint,
      ),
    );
  }

  return {
    waypoints,
    targetsMs,
    selectedIndex: waypoints.findIndex(({ key }) => key === selectedKey),
    selectWaypoint: setSelectedKey,
    addWaypoint,
    removeWaypoint,
    changeTime,
  };
}
