const PALETTES = [
  ['#7FA8D1', '#F2D9B1', '#5C7A6B', '#33473E'],
  ['#D98E6B', '#F6DFA8', '#7A6478', '#3C3550'],
];

/** Draws a mountain road, and returns it as a data URL. */
export function drawSamplePhoto(index) {
  const [skyTop, skyBottom, farRidge, nearRidge] = PALETTES[index % PALETTES.length];
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const context = canvas.getContext('2d');
  const sky = context.createLinearGradient(0, 0, 0, 360);
  sky.addColorStop(0, skyTop);
  sky.addColorStop(1, skyBottom);

  const shapes = [
    [sky, 'M0 0H800V600H0Z'],
    [farRidge, 'M0 330L150 200L270 290L430 150L600 300L700 240L800 310V600H0Z'],
    [nearRidge, 'M0 400Q200 300 400 360T800 350V600H0Z'],
    ['#4A4F57', 'M220 600C300 480 520 450 400 360H412C620 440 500 500 600 600Z'],
  ];
  for (const [fillStyle, pathData] of shapes) {
    context.fillStyle = fillStyle;
    context.fill(new Path2D(pathData));
  }
  return canvas.toDataURL('image/jpeg');
}
