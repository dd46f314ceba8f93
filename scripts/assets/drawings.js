import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { colors, noteColors } from '../../src/theme/colors';
import { LOGO, NOTE_ICONS, NOTE_TYPES } from '../../src/theme/icons';

// Every drawing is SVG content on a 48 × 48 grid.

const PIN_SIZE = 36;
const PIN_SCALES = { '': 1, '@2x': 2, '@3x': 3 };
const TEARDROP_PATH = 'M24 45C17 35 9 27.5 9 18a15 15 0 0 1 30 0c0 9.5-8 17-15 27Z';

function drawLogo(color, scale) {
  const { cx, cy, r } = LOGO.dot;
  return `<g transform="translate(24 24) scale(${scale}) translate(-24.5 -24.5)">
    <path d="${LOGO.path}" fill="none" stroke="${color}" stroke-width="${LOGO.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="${cx}" cy="${cy}" r="${r}" fill="${color}"/></g>`;
}

function drawTile(radius) {
  return `<rect width="48" height="48" rx="${radius}" fill="${colors.primary}"/>`;
}

function drawDisc(radius, fill, stroke = colors.background) {
  return `<circle cx="24" cy="24" r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="3"/>`;
}

function drawGlyph(name, size, centerY) {
  return `<text x="24" y="${centerY}" font-family="Icons" font-size="${size}" text-anchor="middle"
    dominant-baseline="central" fill="${colors.background}">&#${glyphs[name]};</text>`;
}

function drawTeardrop(fill, glyphName, glyphSize) {
  return `<path d="${TEARDROP_PATH}" fill="${fill}" stroke="${colors.background}" stroke-width="2.5"/>
    ${drawGlyph(glyphName, glyphSize, 18)}`;
}

const PINS = {
  ...Object.fromEntries(
    NOTE_TYPES.map((type) => [
      type,
      drawDisc(21.5, noteColors[type].main) + drawGlyph(NOTE_ICONS[type], 25, 23.5),
    ]),
  ),
  marker: drawTeardrop(colors.primary, 'circle', 14),
  place: drawTeardrop(colors.text, 'magnify', 21),
  start: drawDisc(9, colors.success),
  position: drawDisc(24, `${colors.primary}38`, 'none') + drawDisc(13, colors.primary, colors.text),
};

const APP_IMAGES = {
  icon: { size: 1024, svg: drawTile(0) + drawLogo(colors.onPrimary, 0.9) },
  'adaptive-icon': { size: 1024, svg: drawLogo(colors.onPrimary, 0.62) },
  'notification-icon': { size: 96, svg: drawLogo('#FFFFFF', 1.2) },
  splash: { size: 512, svg: drawTile(13) + drawLogo(colors.onPrimary, 1) },
};

export const DRAWINGS = [
  ...Object.entries(APP_IMAGES).map(([name, image]) => ({
    ...image,
    path: `assets/images/${name}.png`,
  })),
  ...Object.entries(PINS).flatMap(([name, svg]) =>
    Object.entries(PIN_SCALES).map(([suffix, scale]) => ({
      path: `assets/pins/${name}${suffix}.png`,
      size: PIN_SIZE * scale,
      svg,
    })),
  ),
];
