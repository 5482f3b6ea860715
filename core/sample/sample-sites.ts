import type { ControlDescription } from '@/types/control';
import type { Point } from '@/types/geometry';

/** The sample image covers the printable area of portrait A4. */
export const SAMPLE_SHEET = {
  widthMm: 199,
  heightMm: 286,
  pixelsPerMm: 10,
  scaleDenominator: 2500,
};

/** A feature of the sample image, in millimetres from its top-left corner. */
export interface SampleSite extends Point {
  description: Partial<ControlDescription>;
  points?: number;
}

export const SAMPLE_START: SampleSite = {
  x: 84,
  y: 161,
  description: { d: '5.2', e: '5.2', f: '10.2' },
};
export const SAMPLE_FINISH: SampleSite = { x: 99, y: 174, description: {} };

/** Keyed by control code. The script that draws the image places its features from these. */
export const SAMPLE_SITES = {
  31: { x: 60, y: 170, points: 10, description: { d: '4.9', e: '8.10', g: '11.1N' } },
  32: { x: 32, y: 140, points: 10, description: { d: '3.11', g: '11.1E' } },
  33: { x: 48, y: 124, points: 10, description: { d: '4.6', g: '11.5NE' } },
  34: { x: 79, y: 108, points: 10, description: { d: '5.4' } },
  35: { x: 107, y: 105, points: 10, description: { d: '5.20', g: '11.1S' } },
  36: { x: 125, y: 97, points: 20, description: { d: '3.2', g: '11.2W' } },
  37: { x: 132, y: 126, points: 10, description: { d: '4.5', g: '11.1W' } },
  38: { x: 127, y: 167, points: 10, description: { d: '1.10' } },
  39: { x: 26, y: 77, points: 30, description: { d: '2.4', f: '1.5', g: '11.1NW' } },
  40: { x: 38, y: 56, points: 30, description: { d: '5.15', g: '11.1S' } },
  41: { x: 54, y: 42, points: 30, description: { d: '2.1', f: '2', g: '11.13' } },
  42: { x: 51, y: 78, points: 20, description: { d: '4.4' } },
  43: { x: 92, y: 82, points: 20, description: { d: '5.2', e: '5.2', f: '10.1' } },
  44: { x: 87, y: 50, points: 30, description: { d: '1.14' } },
  45: { x: 126, y: 41, points: 30, description: { d: '4.10', g: '11.1E' } },
  46: { x: 121, y: 66, points: 30, description: { d: '1.13' } },
  47: { x: 154, y: 162.5, points: 20, description: { d: '3.7', g: '11.2N' } },
  48: { x: 93.5, y: 208.4, points: 10, description: { d: '5.11', g: '11.5NE' } },
  49: { x: 53.2, y: 233.3, points: 20, description: { d: '5.11', g: '11.5SE' } },
  50: { x: 149, y: 198.5, points: 20, description: { d: '5.8', g: '11.8E' } },
} satisfies Record<number, SampleSite>;
