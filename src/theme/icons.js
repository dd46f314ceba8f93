export const NOTE_ICONS = {
  quiz: 'help',
  photo: 'camera',
  checkpoint: 'flag-checkered',
  hazard: 'alert',
};

export const NOTE_TYPES = Object.keys(NOTE_ICONS);

/** A roadbook junction diagram on a 48 × 48 grid: a start dot, a fork and an arrow. */
export const LOGO = {
  path: 'M17 35V10M17 29C17 21 27 22 35 12.5M26.5 11.5H36V21',
  strokeWidth: 4.4,
  dot: { cx: 17, cy: 36, r: 5 },
};
