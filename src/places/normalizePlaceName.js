// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_FOLDS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', æ: 'ae', œ: 'oe', ı: 'i' };
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** The search key of a name. The gazetteer build and the query both use it. */
export function normalizePlaceName(name) {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\b(st|ste|sainte|sankt)\b/g, 'saint')
    .trim();
}
