import { useSelector } from 'react-redux';

import { formatDistance } from '../format';
import { selectLastFixReceivedAt, selectTrip, selectUnits } from '../redux';
import { getGpsStatus, getReading } from '../tripmeter';
import { useNow } from './useNow';

const DIGIT_REFRESH_MS = 200;
const GPS_STATUS_REFRESH_MS = 1000;

/**
 * Returns the running reading with its distances as text. It re-renders the caller five times a
 * second, so keep the caller small. The store must hold a trip.
 */
export function useLiveReading() {
  const units = useSelector(selectUnits);
  const reading = getReading(useSelector(selectTrip), useNow(DIGIT_REFRESH_MS));
  return {
    ...reading,
    units,
    totalText: formatDistance(reading.totalM, units),
    intervalText: formatDistance(reading.intervalM, units),
  };
}

export function useGpsStatus() {
  return getGpsStatus(useSelector(selectLastFixReceivedAt), useNow(GPS_STATUS_REFRESH_MS));
}
