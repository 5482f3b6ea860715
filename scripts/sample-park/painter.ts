import { createCanvas, GlobalFonts, Path2D } from '@napi-rs/canvas';

import { convertToRadians } from '@/core/geometry/angle';
import { SAMPLE_SHEET } from '@/core/sample/sample-sites';
import type { Point } from '@/types/geometry';

const { widthMm, heightMm, pixelsPerMm } = SAMPLE_SHEET;
const canvas = createCanvas(widthMm * pixelsPerMm, heightMm * pixelsPerMm);
const context = canvas.getContext('2d');
context.scale(pixelsPerMm, pixelsPerMm);
context.miterLimit = 2;

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf'),
);

/** `pathData` is SVG path data in millimetres, here and below. */
export function fillPath(pathData: string, colour: string): void {
  context.fillStyle = colour;
  context.fill(new Path2D(pathData));
}

export function strokePath(
  pathData: string,
  colour: string,
  width: number,
  dashes: number[] = [],
): void {
  context.strokeStyle = colour;
  context.lineWidth = width;
  context.setLineDash(dashes);
  context.stroke(new Path2D(pathData));
}

export function fillText(text: string, origin: Point, size: number, colour: string): void {
  // Glyph advances are rounded at the nominal font size, so the text is laid out in pixels.
  drawWithOrigin(origin, 0, () => {
    context.scale(1 / pixelsPerMm, 1 / pixelsPerMm);
    context.font = `${size * pixelsPerMm}px Arimo`;
    context.fillStyle = colour;
    context.fillText(text, 0, 0);
  });
}

export function drawWithClip(pathData: string, draw: () => void): void {
  context.save();
  context.clip(new Path2D(pathData));
  draw();
  context.restore();
}

export function drawWithOrigin({ x, y }: Point, rotationDegrees: number, draw: () => void): void {
  context.save();
  context.translate(x, y);
  context.rotate(convertToRadians(rotationDegrees));
  draw();
  context.restore();
}

export function encodePng(): Buffer {
  return canvas.toBuffer('image/png');
}
