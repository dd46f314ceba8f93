export { getDistanceM } from './geodesy';
export { getAverageSpeedMps, getGpsStatus, getReading } from './reading';
export { createRecorder, DOUBLE_TAP_MS } from './recorder';
export { BEFORE_ALL_EVENTS_T } from './tripState';
