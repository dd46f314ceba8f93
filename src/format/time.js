import { DateTime, Duration } from 'luxon';

import { MINUS_SIGN } from './distance';

const HOUR_MS = 3_600_000;

/** Whole seconds, as a stopwatch shows them: `3:08`, `1:03:08`. */
export function formatDuration(durationMs) {
  return Duration.fromMillis(Math.floor(durationMs / 1000) * 1000).toFormat(
    durationMs >= HOUR_MS ? 'h:mm:ss' : 'm:ss',
  );
}

export function splitHoursAndMinutes(durationMs) {
  const totalMinutes = Math.round(durationMs / 60_000);
  const hours = Math.floor(totalMinutes / 60);
  return { hours, minutes: String(totalMinutes % 60).padStart(hours > 0 ? 2 : 1, '0') };
}

export function formatHoursAndMinutes(durationMs) {
  const { hours, minutes } = splitHoursAndMinutes(durationMs);
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
}

/** Rounds halves away from zero, so that early and late deltas round alike. */
export function roundToTenths(durationMs) {
  return Math.sign(durationMs) * Math.round(Math.abs(durationMs) / 100) * 100;
}

export function splitChronometerTime(durationMs) {
  const totalTenths = roundToTenths(durationMs) / 100;
  return {
    minutes: Math.floor(totalTenths / 600),
    seconds: Math.floor(totalTenths / 10) % 60,
    tenths: totalTenths % 10,
  };
}

export function joinChronometerTime({ minutes, seconds, tenths }) {
  return minutes * 60_000 + seconds * 1000 + tenths * 100;
}

/** Minutes, seconds and tenths: `2:30.0`. */
export function formatChronometerTime(durationMs) {
  const { minutes, seconds, tenths } = splitChronometerTime(durationMs);
  return `${minutes}:${String(seconds).padStart(2, '0')}.${tenths}`;
}

/** `3.0 s`, or `1:03.0` from one minute on. */
export function formatSeconds(durationMs) {
  const roundedMs = roundToTenths(durationMs);
  return roundedMs < 60_000
    ? `${(roundedMs / 1000).toFixed(1)} s`
    : formatChronometerTime(roundedMs);
}

export function formatTimeDelta(deltaMs) {
  const sign = { '-1': MINUS_SIGN, 0: '±', 1: '+' }[Math.sign(roundToTenths(deltaMs))];
  return sign + formatSeconds(Math.abs(deltaMs));
}

export function formatDate(t, language) {
  return DateTime.fromMillis(t, { locale: language }).toFormat('ccc d LLL yyyy');
}

export function formatTimeOfDay(t) {
  return DateTime.fromMillis(t).toFormat('HH:mm');
}

/** Returns the local `weekday` (1 is Monday) and `dayPeriod` that a new rally is named after. */
export function getRallyNameParts(t) {
  const { weekday, hour } = DateTime.fromMillis(t);
  if (hour < 5 || hour >= 22) return { weekday, dayPeriod: 'night' };
  if (hour < 12) return { weekday, dayPeriod: 'morning' };
  return { weekday, dayPeriod: hour < 18 ? 'afternoon' : 'evening' };
}
