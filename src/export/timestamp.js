/** ISO 8601 in UTC. `Date` is used because luxon is several times slower per track point. */
export function formatUtcTimestamp(t) {
  return new Date(t).toISOString().replace('.000Z', 'Z');
}
