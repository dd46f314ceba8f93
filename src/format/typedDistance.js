import { convertToMetres } from './distance';

const MAX_TYPED_DISTANCE = 9999.99;

/**
 * Reads a distance typed in `units`. A comma and a point are both decimal separators.
 *
 * @returns {{ valueM: number } | { error: 'empty' | 'negative' | 'invalid' | 'tooLarge' }}
 */
export function parseTypedDistance(text, units) {
  const number = text
    .trim()
    .replace(/^(\d)\s(\d{3})(?!\d)/, '$1$2')
    .replace(/\s*[.,]\s*/, '.');
  if (number === '') return { error: 'empty' };
  if (/^[-−–]/.test(number)) return { error: 'negative' };
  if (!/^(\d+\.?\d*|\.\d+)$/.test(number)) return { error: 'invalid' };
  if (Number(number) > MAX_TYPED_DISTANCE) return { error: 'tooLarge' };
  return { valueM: convertToMetres(Number(number), units) };
}
