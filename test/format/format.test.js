import {
  countCharacters,
  formatChronometerTime,
  formatDistance,
  formatDistanceDelta,
  formatDuration,
  formatHoursAndMinutes,
  formatSpeed,
  formatTimeDelta,
  getCorrectionStepsM,
  getRallyNameParts,
  parseTypedDistance,
  validateName,
} from '../../src/format';

describe('parseTypedDistance', () => {
  it.each([
    ['12.35', 12_350],
    ['12,35', 12_350],
    ['  12,35\u00a0', 12_350],
    ['12, 35', 12_350],
    ['1,234', 1234],
    ['1 234,5', 1_234_500],
    [',5', 500],
    ['12.', 12_000],
    ['0', 0],
    ['9999.99', 9_999_990],
  ])('reads %j as %d m', (text, expectedM) => {
    expect(parseTypedDistance(text, 'km').valueM).toBeCloseTo(expectedM);
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['1,2,3', 'invalid'],
    ['1,234.5', 'invalid'],
    ['12 35', 'invalid'],
    ['1e3', 'invalid'],
    ['.', 'invalid'],
    ['-1', 'negative'],
    ['10000', 'tooLarge'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseTypedDistance(text, 'km')).toEqual({ error });
  });

  it('converts miles to metres', () => {
    expect(parseTypedDistance('1', 'mi')).toEqual({ valueM: 1609.344 });
  });
});

it.each([
  [2474, 'km', '2.47'],
  [2476, 'km', '2.48'],
  [1609.344, 'mi', '1.00'],
])('formats %d m in %s as %s', (distanceM, units, expectedText) => {
  expect(formatDistance(distanceM, units)).toBe(expectedText);
});

it.each([
  ['km', ['−100 m', '−10 m', '+10 m', '+100 m']],
  ['mi', ['−0.10 mi', '−0.01 mi', '+0.01 mi', '+0.10 mi']],
])('labels the steppers in %s', (units, expectedLabels) => {
  const labels = getCorrectionStepsM(units).map((stepM) => formatDistanceDelta(stepM, units));
  expect(labels).toEqual(expectedLabels);
});

it.each([
  ['km', '72'],
  ['mi', '45'],
])('formats 20 m/s in %s as %s', (units, expectedText) => {
  expect(formatSpeed(20, units)).toBe(expectedText);
});

it.each([
  [59_999, '0:59'],
  [3_788_000, '1:03:08'],
])('formats a stage time of %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [3_590_000, '1 h 00 min'],
  [300_000, '5 min'],
])('formats a rally of %i ms as %s', (durationMs, expectedText) => {
  expect(formatHoursAndMinutes(durationMs)).toBe(expectedText);
});

it.each([
  [59_960, '1:00.0'],
  [7_259_900, '120:59.9'],
])('formats a chronometer time of %i ms as %s', (durationMs, expectedText) => {
  expect(formatChronometerTime(durationMs)).toBe(expectedText);
});

it.each([
  [3000, '+3.0 s'],
  [-450, '−0.5 s'],
  [-40, '±0.0 s'],
  [63_000, '+1:03.0'],
])('formats a delta of %i ms as %s', (deltaMs, expectedText) => {
  expect(formatTimeDelta(deltaMs)).toBe(expectedText);
});

it('names a rally after the local weekday and time of day', () => {
  expect(getRallyNameParts(Date.parse('2027-01-10T23:30Z'))).toEqual({
    weekday: 1,
    dayPeriod: 'night',
  });
});

it('counts an emoji as one character', () => {
  expect(countCharacters('a🚗')).toBe(2);
});

it.each([
  ['  ', 'empty'],
  ['x'.repeat(81), 'tooLong'],
  [' Turini ', null],
])('validates the name %j as %s', (name, expectedError) => {
  expect(validateName(name)).toBe(expectedError);
});
