export interface Colors {
  ground: string
  card: string
  text: string
  muted: string
  separator: string
  fieldEdge: string
  fill: string
  /** A surface only: orange text uses `accentText`. */
  accent: string
  onAccent: string
  accentTint: string
  accentText: string
  action: string
  credit: string
  owes: string
  warning: string
  warningTint: string
}

export const light: Colors = {
  ground: '#f2f2f7',
  card: '#ffffff',
  text: '#1c1c1e',
  muted: '#5f5f66',
  separator: '#d1d1d6',
  fieldEdge: '#8a8a8f',
  fill: '#e8e8ed',
  accent: '#ea8e4e',
  onAccent: '#2a1505',
  accentTint: '#fdeee2',
  accentText: '#9c470b',
  action: '#0a5dc2',
  credit: '#176e35',
  owes: '#bb2420',
  warning: '#7a5200',
  warningTint: '#fff3d1',
}

export const dark: Colors = {
  ground: '#000000',
  card: '#1c1c1e',
  text: '#f5f5f7',
  muted: '#a6a6ad',
  separator: '#3a3a3c',
  fieldEdge: '#6a6a6f',
  fill: '#2c2c2e',
  accent: '#ea8e4e',
  onAccent: '#2a1505',
  accentTint: '#3a2414',
  accentText: '#f5ab75',
  action: '#6cb2ff',
  credit: '#5fd483',
  owes: '#ff8a80',
  warning: '#f5cb5c',
  warningTint: '#352a0c',
}

export const scrim = '#00000080'
export const knob = '#ffffff'
