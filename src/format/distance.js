const METRES_PER_UNIT = { km: 1000, mi: 1609.344 };
const SPEED_UNITS = { km: 'km/h', mi: 'mph' };
const CORRECTION_STEPS = [-0.1, -0.01, 0.01, 0.1];

export const MINUS_SIGN = '−';

export function convertToMetres(value, units) {
  return value * METRES_PER_UNIT[units];
}

/** Two decimals, without the unit: `2.47`. */
export function formatDistance(distanceM, units) {
  return (distanceM / METRES_PER_UNIT[units]).toFixed(2);
}

export function formatDistanceWithUnit(distanceM, units) {
  return `${formatDistance(distanceM, units)} ${units}`;
}

/** Whole units, with one decimal under 10: `6.2 km`, `431 km`. */
export function formatApproximateDistance(distanceM, units) {
  const value = distanceM / METRES_PER_UNIT[units];
  return `${value > 0 && value < 9.95 ? value.toFixed(1) : value.toFixed(0)} ${units}`;
}

/** Signed, in metres below 1 km: `{ value: '−100', unit: 'm' }`. */
export function splitDistanceDelta(deltaM, units) {
  const magnitudeM = Math.abs(deltaM);
  const sign = deltaM < 0 ? MINUS_SIGN : '+';
  if (units === 'km' && Math.round(magnitudeM) < 1000) {
    return { value: sign + magnitudeM.toFixed(0), unit: 'm' };
  }
  return { value: sign + formatDistance(magnitudeM, units), unit: units };
}

export function formatDistanceDelta(deltaM, units) {
  const { value, unit } = splitDistanceDelta(deltaM, units);
  return `${value} ${unit}`;
}

export function getCorrectionStepsM(units) {
  return CORRECTION_STEPS.map((step) => convertToMetres(step, units));
}

export function formatSpeed(speedMps, units, decimalCount = 0) {
  return ((speedMps * 3600) / METRES_PER_UNIT[units]).toFixed(decimalCount);
}

export function getSpeedUnit(units) {
  return SPEED_UNITS[units];
}

export function formatAccuracy(accuracyM, units) {
  return units === 'km' ? `±${Math.ceil(accuracyM)} m` : `±${Math.ceil(accuracyM / 0.3048)} ft`;
}

export function formatPosition({ lat, lon }) {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  return `${latitude}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}
