export type Tone = 'accent' | 'neutral' | 'success' | 'warning' | 'error' | 'info';

export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  inset: string;
  /** Dims the part of the canvas that is outside the page. */
  insetTranslucent: string;
  text: string;
  textSecondary: string;
  placeholder: string;
  accent: string;
  accentEdge: string;
  onAccent: string;
  /** The accent as text or an icon, where the fill colour has too little contrast. */
  accentText: string;
  /** Background of a chosen pill or tool. */
  accentSelected: string;
  hairline: string;
  outline: string;
  pressed: string;
  scrim: string;
  /** Backgrounds are opaque, so their contrast does not depend on what lies behind them. */
  tones: Record<Tone, { foreground: string; background: string }>;
}

const ACCENT_FILL = { accent: '#FF8133', accentEdge: '#CC6728', onAccent: '#2C2C2C' };

export const LIGHT_PALETTE: Palette = {
  ...ACCENT_FILL,
  isDark: false,
  page: '#FFF8F2',
  card: '#FFFFFF',
  inset: '#F0F0F0',
  insetTranslucent: 'rgba(240, 240, 240, 0.6)',
  text: '#2C2C2C',
  textSecondary: '#505050',
  placeholder: '#757575',
  accentText: '#BD4800',
  accentSelected: '#FFE0CC',
  hairline: '#E0E0E0',
  outline: '#8A8A8A',
  pressed: 'rgba(0, 0, 0, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  tones: {
    accent: { foreground: '#BD4800', background: '#FFEFE5' },
    neutral: { foreground: '#505050', background: '#F0F0F0' },
    success: { foreground: '#367B38', background: '#E6F4E7' },
    warning: { foreground: '#8B6800', background: '#FFF4D2' },
    error: { foreground: '#D5190C', background: '#FEEBE9' },
    info: { foreground: '#0A6FC0', background: '#E5F2FD' },
  },
};

export const DARK_PALETTE: Palette = {
  ...ACCENT_FILL,
  isDark: true,
  page: '#141210',
  card: '#1E1C1A',
  inset: '#2A2826',
  insetTranslucent: 'rgba(42, 40, 38, 0.6)',
  text: '#F5F5F5',
  textSecondary: '#B3B3B3',
  placeholder: '#8F8A86',
  accentText: '#FF8133',
  accentSelected: '#563520',
  hairline: 'rgba(255, 255, 255, 0.08)',
  outline: '#75706C',
  pressed: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  tones: {
    accent: { foreground: '#FF8133', background: '#402B1E' },
    neutral: { foreground: '#B3B3B3', background: '#2A2826' },
    success: { foreground: '#66BB6A', background: '#293426' },
    warning: { foreground: '#FFCA28', background: '#40361C' },
    error: { foreground: '#F05E5B', background: '#36211F' },
    info: { foreground: '#42A5F5', background: '#23313B' },
  },
};

/** Drawn over a map in both schemes. Orange is invisible against orienteering colours. */
export const CANVAS_COLOURS = {
  paper: '#FFFFFF',
  selection: '#2C2C2C',
  casing: '#FFFFFF',
  dim: 'rgba(20, 18, 16, 0.55)',
};

/** Colours offered for controls and courses. Each one is legible on white paper. */
export const SWATCH_COLOURS = [
  { name: 'purple', hex: '#A0289C' },
  { name: 'red', hex: '#D5190C' },
  { name: 'orange', hex: '#D95F00' },
  { name: 'green', hex: '#1B7F3B' },
  { name: 'blue', hex: '#0A5FD0' },
  { name: 'brown', hex: '#7A4A1E' },
  { name: 'black', hex: '#000000' },
] as const;
