// Each weight is a family of its own, because Android does not select among loaded font files by
// `fontWeight`.
const REGULAR = 'Manrope_400Regular';
const MEDIUM = 'Manrope_500Medium';
const SEMIBOLD = 'Manrope_600SemiBold';
const BOLD = 'Manrope_700Bold';

/** The typeface of printed pages, for drawing them on screen. */
export const PAGE_FONT_FAMILIES = { regular: 'Arimo_400Regular', bold: 'Arimo_700Bold' };

export const TEXT_VARIANTS = {
  display: { fontFamily: BOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: SEMIBOLD, fontSize: 24, lineHeight: 31, letterSpacing: -0.3 },
  heading: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: BOLD, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

/** Has no `lineHeight`, which moves the text of a single-line iOS input off centre. */
export const INPUT_TEXT = { fontFamily: MEDIUM, fontSize: 16 };

/** WCAG asks for text that scales to 200%. */
export const MAX_FONT_SCALE = 2;

/** Bars do not scroll, so their text grows less than other text. */
export const MAX_BAR_FONT_SCALE = 1.25;
