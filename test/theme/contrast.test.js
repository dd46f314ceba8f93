import { hex as getContrastRatio } from 'wcag-contrast';

import { colors, noteColors } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceVariant', 'primaryContainer', 'mapBackground'];
const TEXT_ROLES = ['text', 'mutedText', 'primary', 'success', 'warning', 'error'];

it.each([
  ...SURFACES.flatMap((surface) => TEXT_ROLES.map((role) => [role, surface])),
  ...['text', 'mutedText', 'primary'].map((role) => [role, 'outline']),
  ...['success', 'warning', 'error'].map((role) => [role, `${role}Container`]),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['onAccent', 'warning'],
  ['onAccent', 'error'],
])('keeps %s readable on %s', (foreground, background) => {
  const ratio = getContrastRatio(colors[foreground], colors[background]);
  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(Object.entries(noteColors))(
  'keeps the %s note colours readable',
  (_, { main, container }) => {
    expect(getContrastRatio(main, container)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    expect(getContrastRatio(colors.onAccent, main)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
