// Draws assets/icons: a control flag with the pin pattern of a punch, in the shape of a P.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas } from '@napi-rs/canvas';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/palette';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');

const PIN_ROWS = ['1110', '1001', '1110', '1000', '1000'];

/** Lengths are fractions of the flag's side, measured from its centre. */
const PIN_SPACING = 0.14;
const PIN_RADIUS = 0.053;
const FIRST_PIN = { x: -0.185, y: -0.28 };

interface IconStyle {
  pixelSize: number;
  /** Side of the flag as a fraction of the image. Its colours continue to the image's edge. */
  flagFraction: number;
  cornerFraction: number;
  upperColour: string;
  lowerColour: string;
  pinColour: string;
}

const STANDARD: IconStyle = {
  pixelSize: 1024,
  flagFraction: 1,
  cornerFraction: 0,
  upperColour: '#FFFFFF',
  lowerColour: LIGHT_PALETTE.accent,
  pinColour: LIGHT_PALETTE.onAccent,
};

/** Launchers show the central two thirds of an adaptive icon, and may cut it to a circle. */
const ADAPTIVE = { ...STANDARD, flagFraction: 0.6 };
const ROUNDED = { ...STANDARD, cornerFraction: 0.22, upperColour: '#FFE9D9' };

const ICON_STYLES: Record<string, IconStyle> = {
  icon: STANDARD,
  'icon-dark': {
    ...STANDARD,
    upperColour: DARK_PALETTE.card,
    lowerColour: LIGHT_PALETTE.accentText,
    pinColour: LIGHT_PALETTE.page,
  },
  'icon-tinted': {
    ...STANDARD,
    upperColour: '#000000',
    lowerColour: '#505050',
    pinColour: '#FFFFFF',
  },
  'adaptive-foreground': ADAPTIVE,
  'adaptive-monochrome': { ...ADAPTIVE, upperColour: 'transparent', lowerColour: '#00000040' },
  splash: { ...ROUNDED, pixelSize: 512 },
};

function drawIcon(style: IconStyle): Buffer {
  const { pixelSize } = style;
  const canvas = createCanvas(pixelSize, pixelSize);
  const context = canvas.getContext('2d');
  context.roundRect(0, 0, pixelSize, pixelSize, style.cornerFraction * pixelSize);
  context.clip();

  context.fillStyle = style.upperColour;
  context.fillRect(0, 0, pixelSize, pixelSize);
  context.fillStyle = style.lowerColour;
  context.beginPath();
  context.moveTo(pixelSize, 0);
  context.lineTo(pixelSize, pixelSize);
  context.lineTo(0, pixelSize);
  context.fill();

  const flagSide = style.flagFraction * pixelSize;
  context.translate(pixelSize / 2, pixelSize / 2);
  context.fillStyle = style.pinColour;
  PIN_ROWS.forEach((pins, row) => {
    for (const { index: column } of pins.matchAll(/1/g)) {
      const x = (FIRST_PIN.x + column * PIN_SPACING) * flagSide;
      const y = (FIRST_PIN.y + row * PIN_SPACING) * flagSide;
      context.beginPath();
      context.arc(x, y, PIN_RADIUS * flagSide, 0, 2 * Math.PI);
      context.fill();
    }
  });
  return canvas.toBuffer('image/png');
}

for (const [name, style] of Object.entries(ICON_STYLES)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), drawIcon(style));
}
