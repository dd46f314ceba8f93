export { getDistanceM } from './geodesy';
export { getAverageSpeedMps, getGpsStatus, getReading } from './reading';
export { createRecorder, isDoubleTap } from './recorder';
export { BEFORE_ALL_EVENTS_T } from './tripState';
