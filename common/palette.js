/** Every colour of the app and the public pages. */
export const palette = {
  olive: '#6A6C51',
  oliveDark: '#4B4C3B',
  oliveWash: '#F3F3F1',
  sage: '#516C61',
  blue: '#557C89',
  blueDark: '#3F616C',
  green: '#3D6B35',
  red: '#B00020',
  amber: '#856404',

  ink: '#1F201A',
  faint: '#6A6C5E',
  placeholder: '#737373',
  inputBorder: '#949494',
  rule: '#E0E0E0',

  page: '#F6F6F6',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.1)',
  oliveVeil: 'rgba(106, 108, 81, 0.16)',

  greenTint: '#F0F9E5',
  blueTint: '#E7F3F8',
  stoneTint: '#E8E9E2',
  amberTint: '#FFF3CD',
  redTint: '#FDECEE',
};
