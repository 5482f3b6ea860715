export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };

/** Values of the `boxShadow` style. */
export const SHADOWS = {
  low: '0 1px 3px rgba(0, 0, 0, 0.04)',
  raised: '0 4px 12px rgba(0, 0, 0, 0.08)',
  sheet: '0 -4px 12px rgba(0, 0, 0, 0.08)',
};

/** Reanimated skips these animations when the system asks for reduced motion. */
export const SPRINGS = {
  standard: { damping: 20, stiffness: 150, mass: 0.6 },
  press: { damping: 15, stiffness: 180, mass: 0.4 },
};

export const MIN_TOUCH_TARGET = 44;
export const TOP_BAR_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 680;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const DISABLED_OPACITY = 0.4;

/** The column beside a canvas or a preview in the wide layout. */
export const SIDE_PANEL_SIZE = { width: 380, maxWidth: '52%' } as const;
