import { DateTime } from 'luxon';

// 50 code points stay under the 255-byte limit of phone file systems.
const MAX_STEM_LENGTH = 50;

/** Keeps letters and digits of any script, so the result is safe in a path and in a URI. */
export function getExportFileName({ name, startedAt }, extension) {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['rally'];
  const stem = [...words.join('-')].slice(0, MAX_STEM_LENGTH).join('');
  return `${DateTime.fromMillis(startedAt).toISODate()}-${stem}.${extension}`;
}
