// Map symbols after ISSprOM, the IOF's standard for sprint maps.
import { getConsecutivePairs } from '@/core/collections';
import { getDirection, getDistance, getPolarPoint } from '@/core/geometry/point';
import { getBoundingRect } from '@/core/geometry/rect';
import { formatCirclePath, formatPolygonPath, formatPolylinePath } from '@/core/scene/path-data';
import type { Point } from '@/types/geometry';

import { fillPath, strokePath, drawWithClip, drawWithOrigin } from './painter';

export const MAP_COLOURS = {
  black: '#1A1A1A',
  grey: '#666666',
  white: '#FFFFFF',
  brown: '#C8651B',
  paving: '#EBCDB0',
  open: '#FFCE70',
  roughOpen: '#FFE2A6',
  lightGreen: '#CBEBC3',
  mediumGreen: '#8BD48A',
  green: '#2FAA4A',
  darkGreen: '#17702F',
  olive: '#A6B12E',
  blue: '#009FDB',
  water: '#6CCDF2',
  building: '#8C8C8C',
  canopy: '#CFCFCF',
};

const EDGE_WIDTH = 0.14;
const ORIGIN = { x: 0, y: 0 };

export function drawArea(outline: Point[], colour: string): void {
  fillPath(formatPolygonPath(outline), colour);
}

export function drawEdgedArea(outline: Point[], colour: string, edgeWidth = EDGE_WIDTH): void {
  drawArea(outline, colour);
  strokePath(formatPolygonPath(outline), MAP_COLOURS.black, edgeWidth);
}

export function drawLine(points: Point[], colour: string, width: number, dashes?: number[]): void {
  strokePath(formatPolylinePath(points), colour, width, dashes);
}

function fillWithPattern(outline: Point[], spacing: number, drawCell: (centre: Point) => void) {
  const { x: left, y: top, width, height } = getBoundingRect(outline);
  drawWithClip(formatPolygonPath(outline), () => {
    for (let y = top + spacing / 2; y < top + height + spacing; y += spacing) {
      for (let x = left + spacing / 2; x < left + width + spacing; x += spacing) drawCell({ x, y });
    }
  });
}

export function drawScatteredTrees(outline: Point[]): void {
  drawArea(outline, MAP_COLOURS.open);
  fillWithPattern(outline, 1.2, (centre) =>
    fillPath(formatCirclePath(centre, 0.32), MAP_COLOURS.white),
  );
}

export function drawMarsh(outline: Point[]): void {
  fillWithPattern(outline, 0.6, ({ x, y }) =>
    strokePath(`M${x - 0.35} ${y}h0.7`, MAP_COLOURS.blue, 0.18),
  );
}

export const drawWater = (outline: Point[]) => drawEdgedArea(outline, MAP_COLOURS.water, 0.28);
export const drawBuilding = (outline: Point[]) => drawEdgedArea(outline, MAP_COLOURS.building, 0.2);
export const drawHedge = (points: Point[]) => drawLine(points, MAP_COLOURS.darkGreen, 0.9);
export const drawFootpath = (points: Point[]) =>
  drawLine(points, MAP_COLOURS.black, 0.3, [1.5, 0.45]);
export const drawWall = (points: Point[]) => drawLine(points, MAP_COLOURS.black, 0.5);

/** All edges are drawn before all surfaces, so that junctions are open. */
export function drawPaving(roads: { points: Point[]; width: number }[], areas: Point[][]): void {
  for (const { points, width } of roads)
    drawLine(points, MAP_COLOURS.black, width + 2 * EDGE_WIDTH);
  for (const area of areas) strokePath(formatPolygonPath(area), MAP_COLOURS.black, 2 * EDGE_WIDTH);
  for (const { points, width } of roads) drawLine(points, MAP_COLOURS.paving, width);
  for (const area of areas) drawArea(area, MAP_COLOURS.paving);
}

export function drawFence(points: Point[]): void {
  drawLine(points, MAP_COLOURS.black, 0.38);
  for (const [from, to] of getConsecutivePairs(points)) {
    const direction = getDirection(from, to);
    for (let distance = 2; distance < getDistance(from, to) - 1.5; distance += 4.5) {
      for (const offset of [0, 0.7]) {
        const base = getPolarPoint(from, direction, distance + offset);
        drawLine(
          [base, getPolarPoint(base, direction + Math.PI / 3, 0.95)],
          MAP_COLOURS.black,
          0.2,
        );
      }
    }
  }
}

/** `draw` paints the symbol around the origin. */
function definePointSymbol(draw: () => void) {
  return (position: Point, rotationDegrees = 0) => drawWithOrigin(position, rotationDegrees, draw);
}

const fillDisc = (radius: number, colour: string) =>
  fillPath(formatCirclePath(ORIGIN, radius), colour);

export const drawLargeTree = definePointSymbol(() => {
  fillDisc(0.85, MAP_COLOURS.green);
  fillDisc(0.52, MAP_COLOURS.white);
});
export const drawSmallTree = definePointSymbol(() => fillDisc(0.48, MAP_COLOURS.green));
export const drawBoulder = definePointSymbol(() => fillDisc(0.45, MAP_COLOURS.black));
export const drawKnoll = definePointSymbol(() => fillDisc(0.52, MAP_COLOURS.brown));
export const drawPit = definePointSymbol(() =>
  strokePath('M-.6-.65L0 .6L.6-.65', MAP_COLOURS.brown, 0.3),
);
export const drawDepression = definePointSymbol(() =>
  strokePath('M-.7-.35A.7.7 0 0 0 .7-.35', MAP_COLOURS.brown, 0.3),
);
export const drawRootStock = definePointSymbol(() =>
  strokePath('M-.65-.65L.65.65M-.65.65L.65-.65', MAP_COLOURS.green, 0.3),
);
export const drawTower = definePointSymbol(() => {
  fillDisc(0.65, MAP_COLOURS.black);
  strokePath('M-1.2 0H1.2M0-1.2V1.2', MAP_COLOURS.black, 0.26);
});
export const drawMonument = definePointSymbol(() => {
  strokePath(formatCirclePath(ORIGIN, 0.7), MAP_COLOURS.black, 0.22);
  fillDisc(0.18, MAP_COLOURS.black);
});
export const drawFountain = definePointSymbol(() =>
  strokePath('M-.6-.6H.6V.6H-.6Z', MAP_COLOURS.blue, 0.3),
);
/** The tags point down the slope, which is south before rotation. */
export const drawCliff = definePointSymbol(() => {
  strokePath('M-2 0H2', MAP_COLOURS.black, 0.45);
  strokePath('M-1.9 0v.9M-.95 0v.9M0 0v.9M.95 0v.9M1.9 0v.9', MAP_COLOURS.black, 0.2);
});
export const drawBridge = definePointSymbol(() => {
  fillPath('M-1.2-.75H1.2V.75H-1.2Z', MAP_COLOURS.paving);
  strokePath('M-1.6-1.25l.45.45h2.3l.45-.45M-1.6 1.25l.45-.45h2.3l.45.45', MAP_COLOURS.black, 0.28);
});
