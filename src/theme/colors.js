/** Colour roles. Green, amber and red are reserved for timing and faults. */
export const colors = {
  background: '#07090D',
  surface: '#11151C',
  surfaceVariant: '#1B212B',
  outline: '#2C3543',
  text: '#F4F7FB',
  mutedText: '#9AA7B8',
  scrim: '#000000B3',
  clearScrim: '#00000001',

  primary: '#6CB2FF',
  onPrimary: '#04172E',
  primaryContainer: '#10284A',
  onPrimaryContainer: '#A9CDF7',

  success: '#4ADE80',
  successContainer: '#17302A',
  warning: '#FFC23D',
  warningContainer: '#33270A',
  onWarningContainer: '#E8D3A0',
  error: '#FF6B6B',
  errorContainer: '#3A1A1E',
  /** Text and icons on a success, warning, error or note colour. */
  onAccent: '#14100A',

  mapBackground: '#0F151E',
  mapGrid: '#9AA7B817',
};

export const noteColors = {
  quiz: { main: '#C4A1FF', container: '#2D2940' },
  photo: { main: '#5ED7D0', container: '#1C3338' },
  checkpoint: { main: '#F4F7FB', container: '#33373E' },
  hazard: { main: '#FF9361', container: '#382825' },
};
