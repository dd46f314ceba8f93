import { applyEvent } from './tripState';

const SNAPSHOT_INTERVAL_MS = 60_000;
const RETAINED_SNAPSHOT_COUNT = 10;

/** Timestamp order. At equal `t` a fix comes first, then the taps in tap order. */
function compareEvents(a, b) {
  return a.t - b.t || (a.sequence ?? 0) - (b.sequence ?? 0);
}

export function getEarliestT(events) {
  return events.reduce((earliestT, { t }) => Math.min(earliestT, t), Infinity);
}

function toFix({ t, lat, lon, accuracyM, speedMps }) {
  return { type: 'fix', t, lat, lon, accuracyM, speedMps };
}

/**
 * What an operation on the log changed, for the database to mirror.
 *
 * @typedef {object} LogChanges
 * @property {object[]} points New or revised track points.
 * @property {import('./counters').TapResult[]} tapResults
 * @property {object[]} snapshots New snapshots.
 * @property {number | null} replayedFromT Stored snapshots at or after this time are obsolete.
 */

/**
 * The recent events and snapshots of one rally. An event that is late or removed costs one replay
 * from the snapshot before it, however long the rally is.
 *
 * @param {{ snapshot: object, points: object[], taps: object[] }} history A snapshot of the trip
 *   state and the stored events after it.
 */
export function createEventLog(history) {
  let snapshots = [];
  let events = [];
  let state = history.snapshot;
  const pointsByT = new Map();

  function prependHistory({ snapshot, points, taps }) {
    points.forEach((point) => pointsByT.set(point.t, point));
    events = [...points.map(toFix), ...taps].sort(compareEvents).concat(events);
    snapshots.unshift(snapshot);
  }

  function isSnapshotDue(nextEvent) {
    const previousT = Math.max(snapshots.at(-1).t, state.startedAt);
    // A rollback revises the points of an unconfirmed segment, so no replay may start inside one.
    return nextEvent.t > state.t && !state.fallback && state.t - previousT >= SNAPSHOT_INTERVAL_MS;
  }

  function isPointRevised(point) {
    const stored = pointsByT.get(point.t);
    return stored?.counted !== point.counted || stored.segmentIndex !== point.segmentIndex;
  }

  /** @returns {LogChanges} */
  function applyEvents(orderedEvents, replayedFromT) {
    const snapshotCount = snapshots.length;
    const latestPoints = new Map();
    const tapResults = new Map();
    for (const event of orderedEvents) {
      if (isSnapshotDue(event)) snapshots.push(state);
      const outcome = applyEvent(state, event);
      state = outcome.state;
      outcome.points.forEach((point) => latestPoints.set(point.t, point));
      outcome.tapResults.forEach((result) => tapResults.set(result.sequence, result));
    }
    const points = [...latestPoints.values()].filter(isPointRevised);
    points.forEach((point) => pointsByT.set(point.t, point));
    return {
      points,
      tapResults: [...tapResults.values()],
      snapshots: snapshots.slice(snapshotCount),
      replayedFromT,
    };
  }

  function getEventsAfter(t) {
    return events.slice(events.findLastIndex((event) => event.t <= t) + 1);
  }

  function replayEventsFrom(t) {
    snapshots = snapshots.filter((snapshot) => snapshot.t < t);
    state = snapshots.at(-1);
    return applyEvents(getEventsAfter(state.t), t);
  }

  /** Adds events later than `getStartT()`. Returns null if all of them are duplicate fixes. */
  function addEvents(candidates) {
    const newEvents = [...candidates].sort(compareEvents).filter((event, index, sorted) => {
      const isDuplicate = pointsByT.has(event.t) || sorted[index - 1]?.t === event.t;
      return event.type !== 'fix' || !isDuplicate;
    });
    if (newEvents.length === 0) return null;

    const [first] = newEvents;
    const isInOrder =
      first.t > snapshots.at(-1).t &&
      (events.length === 0 || compareEvents(first, events.at(-1)) > 0);
    newEvents.forEach((event) => events.push(event));
    if (isInOrder) return applyEvents(newEvents, null);
    events.sort(compareEvents);
    return replayEventsFrom(first.t);
  }

  function removeTap({ sequence, t }) {
    events = events.filter((event) => event.sequence !== sequence);
    return replayEventsFrom(t);
  }

  /** Frees old events. Call only while the database holds everything in the log. */
  function trimHistory() {
    if (snapshots.length <= RETAINED_SNAPSHOT_COUNT) return;
    snapshots = snapshots.slice(-RETAINED_SNAPSHOT_COUNT);
    const retainedEvents = getEventsAfter(snapshots[0].t);
    events.slice(0, events.length - retainedEvents.length).forEach(({ t }) => pointsByT.delete(t));
    events = retainedEvents;
  }

  function getCountedPointsAfter(t) {
    return getEventsAfter(t)
      .filter((event) => event.type === 'fix')
      .map((fix) => pointsByT.get(fix.t))
      .filter((point) => point.counted);
  }

  prependHistory(history);
  applyEvents(events, null);

  return {
    getState: () => state,
    /** The log holds every event later than this time. */
    getStartT: () => snapshots[0].t,
    addEvents,
    removeTap,
    prependHistory,
    trimHistory,
    getCountedPointsAfter,
  };
}
