export const lightPalette = {
  background: '#E9ECE7',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F5F2',
  textPrimary: '#1C211E',
  textSecondary: '#59625C',
  primary: '#1C211E',
  onPrimary: '#FFFFFF',
  divider: '#D6DCD5',
  controlBorder: '#7D877F',
  accent: '#FFD23F',
  onAccent: '#1D1A0E',
  accentSubtle: '#FFF5D5',
  success: '#1F7A45',
  warning: '#9A5B00',
  danger: '#B3361A',
  dangerSubtle: '#FBECE7',
  /** Catalogue photos have a white background in both themes. */
  productBackground: '#FFFFFF',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#141715',
  surface: '#1C201E',
  surfaceMuted: '#242926',
  textPrimary: '#E8ECE8',
  textSecondary: '#A3ACA5',
  primary: '#E8ECE8',
  onPrimary: '#1C201E',
  divider: '#2F3632',
  controlBorder: '#6B756E',
  accent: '#F4CA3C',
  onAccent: '#1D1A0E',
  accentSubtle: '#33301C',
  success: '#6FCF97',
  warning: '#F2B35B',
  danger: '#FF9573',
  dangerSubtle: '#3A231C',
  productBackground: '#FFFFFF',
};

/** For screens and controls over the camera or a photo. It is the same in both themes. */
export const cameraPalette: Palette = {
  ...darkPalette,
  textPrimary: '#FFFFFF',
  accent: lightPalette.accent,
};

export const overlayColors = {
  control: 'rgba(12, 14, 13, 0.62)',
  outline: 'rgba(255, 255, 255, 0.2)',
  scrim: 'rgba(12, 14, 13, 0.55)',
  black: '#000000',
  white: '#FFFFFF',
};

export const metalColors = {
  copper: { fill: '#E3A57D', rim: '#BE7F57' },
  silver: { fill: '#D7DBDE', rim: '#AEB4B9' },
  gold: { fill: '#EBCF7A', rim: '#C4A441' },
};
