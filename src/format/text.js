export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

/** Counts code points, so that an emoji outside the basic plane is one character. */
export function countCharacters(text) {
  return [...text].length;
}

export function normalizeName(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** @returns {'empty' | 'tooLong' | null} */
export function validateName(text, { isOptional = false } = {}) {
  const length = countCharacters(normalizeName(text));
  if (length === 0 && !isOptional) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}
