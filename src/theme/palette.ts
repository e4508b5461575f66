const light = {
  page: '#F2F2F2',
  card: '#FFFFFF',
  text: '#231414',
  secondaryText: '#5C5755',
  divider: '#D9D9D9',
  outline: '#857F7C',
  accent: '#08786B',
  onAccent: '#FFFFFF',
  tint: '#E3F1EE',
  onTint: '#075E54',
  amber: '#8A5700',
  error: '#B3261E',
  onError: '#FFFFFF',
  banner: '#003C35',
  onBanner: '#FFFFFF',
  bannerAmber: '#F5AE33',
  tray: '#E2E4E3',
  letterKey: '#FFFFFF',
  functionKey: '#C5CBC9',
  chip: '#CDE2DD',
  rule: '#BCC1BF',
  keyEdge: '#A3A9A7',
}

export type Palette = typeof light

const dark: Palette = {
  page: '#1D1D1D',
  card: '#302E2D',
  text: '#FFFFFF',
  secondaryText: '#C2C8D0',
  divider: '#4B4A4A',
  outline: '#8E8B89',
  accent: '#17B5A2',
  onAccent: '#082521',
  tint: '#14423C',
  onTint: '#7FDDD0',
  amber: '#F29B00',
  error: '#FF8080',
  onError: '#231414',
  banner: '#082521',
  onBanner: '#FFFFFF',
  bannerAmber: '#F5AE33',
  tray: '#1D1D1D',
  letterKey: '#4B4A4A',
  functionKey: '#302E2D',
  chip: '#14423C',
  rule: '#4B4A4A',
  keyEdge: '#0A0A0A',
}

/** The only source of colour, for the app and the keyboard. */
export const PALETTES = { light, dark }
