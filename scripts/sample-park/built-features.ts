import { convertToRadians } from '@/core/geometry/angle';
import {
  composeMatrices,
  createRotation,
  createTranslation,
  transformPoint,
} from '@/core/geometry/matrix';
import { getPolarPoint } from '@/core/geometry/point';
import type { Point } from '@/types/geometry';

import { createBox, createCurve, createLoop, parsePoints } from './outlines';
import * as symbols from './symbols';

const { MAP_COLOURS, drawBuilding, drawEdgedArea } = symbols;

const GARDEN_CENTRE = { x: 32, y: 140 };

function rotateAround({ x, y }: Point, degrees: number, points: Point[]): Point[] {
  const matrix = composeMatrices(
    createTranslation(-x, -y),
    createRotation(degrees),
    createTranslation(x, y),
  );
  return points.map((point) => transformPoint(matrix, point));
}

/** The school and the houses follow a street that is not aligned with north. */
const alignToStreet = (points: Point[]) => rotateAround({ x: 100, y: 215 }, -4, points);
const parseStreetPoints = (text: string) => alignToStreet(parsePoints(text));

/** Two semicircles whose centres are `straightLength` apart. */
function createStadium({ x, y }: Point, radius: number, straightLength: number): Point[] {
  return [1, -1].flatMap((side) =>
    Array.from({ length: 19 }, (_, step) =>
      getPolarPoint(
        { x: x + (side * straightLength) / 2, y },
        convertToRadians(step * 10 - side * 90),
        radius,
      ),
    ),
  );
}

function drawRoutes(): void {
  const footpaths = [
    '62,118 60,104 64,88 63,72 67,56 64,42 60,32',
    '22,92 36,88 50,92 64,88 77,82 92,82 108,77 122,79 136,78',
    '98,111 96,98 92,82 92,66 96,50 94,30',
    '36,88 35,77 40,67 39,59',
    '96,50 106,52 118,51 128,47 138,48',
    '134,180 143,180 156,186 166,186 177,185',
    '18,54 12,50 5,50',
  ];
  footpaths.map(createCurve).forEach(symbols.drawFootpath);

  const pavedPaths = [
    '4,140 57,140',
    '32,118 32,150 32,186 32,197',
    '84,161 85.5,171 85,183 85.6,194',
    '114,120 126,112 138,110 149,112',
    '104,161 116,172 134,180 152,190 170,196 200,198',
    '122,136 136,138 150,146 166,156 177,168 178,182 170,196',
    '32,118 30,106 22,92 17,74 18,54 26,38 42,30 60,32 77,36 94,30 116,27 133,35 138,48 139,62 136,78 141,94 138,110',
  ].map(createCurve);
  const lakePath = createLoop(
    '79,108 98,111 114,120 122,136 121,149 114,158 104,161 84,161 66,156 57,140 62,118',
  );
  const streets = [
    parsePoints('3.5,10 3.5,270'),
    createCurve('146,10 148,70 150,118 154,134 166,144 204,159'),
    parseStreetPoints('-10,249 210,249'),
    parseStreetPoints('183,249 183,213'),
    parseStreetPoints('82,249 82,238'),
  ];
  symbols.drawPaving(
    [
      ...[...pavedPaths, parseStreetPoints('96,220 116,220')].map((points) => ({
        points,
        width: 1.1,
      })),
      { points: lakePath, width: 1.5 },
      ...streets.map((points) => ({ points, width: 3.6 })),
    ],
    [
      createStadium(GARDEN_CENTRE, 4.5, 0),
      parseStreetPoints('21,192 89,192 89,204 98,204 98,227 102,227 102,240 62,240 62,233 21,233'),
      parsePoints('124,139 131,139.6 130.6,146 123,145.4'),
    ],
  );
  drawBuilding(parsePoints('126,141 131,141.4 130.6,146 125.6,145.6'));
}

function drawGarden(): void {
  for (const degrees of [0, 90, 180, 270]) {
    const parseQuadrant = (text: string) => rotateAround(GARDEN_CENTRE, degrees, parsePoints(text));
    symbols.drawHedge(parseQuadrant('34,124 48,124 48,138'));
    drawEdgedArea(
      parseQuadrant('35,127.5 44.5,127.5 44.5,137 38.5,137 37.2,134.8 35,133.5'),
      MAP_COLOURS.olive,
    );
  }
}

function drawSchool(): void {
  const buildings = [
    '24,196 44,196 44,194.5 50,194.5 50,196 62,196 62,204 33,204 33,222 52,222 52,230 24,230',
    '74,208 94,208 94,224 78,224 78,220 74,220',
    '68,195 81,195 81,202 68,202',
    '98,187 104,187 104,192 98,192',
  ];
  const fences = [
    '36,185 85,185',
    '89,185 108,185 108,218',
    '108,222 108,244 85,244',
    '79,244 8,244 11,185 32,185',
  ];
  drawEdgedArea(parseStreetPoints('62,197.5 68,197.5 68,201 62,201'), MAP_COLOURS.canopy);
  drawEdgedArea(parseStreetPoints('38,219 52,219 52,222 38,222'), MAP_COLOURS.canopy);
  drawEdgedArea(parseStreetPoints('43,208 66,208 66,224 58,224 58,215 43,215'), MAP_COLOURS.open);
  drawEdgedArea(parseStreetPoints('68,232.5 96,232.5 96,234.3 68,234.3'), MAP_COLOURS.olive);
  drawEdgedArea(parseStreetPoints('24,236 44,236 44,241 24,241'), MAP_COLOURS.olive);
  buildings.map(parseStreetPoints).forEach(drawBuilding);
  fences.map(parseStreetPoints).forEach(symbols.drawFence);
  const trees =
    '47,211.5 54,211.5 62,212 62,220 16,194 15.5,204 15,214 14.5,224 14,234 52,238 103,200 103,209 118,241 128,241 138,241 148,241 158,241';
  for (const position of parseStreetPoints(trees)) symbols.drawLargeTree(position);

  const trackCentre = { x: 137, y: 220 };
  drawEdgedArea(alignToStreet(createStadium(trackCentre, 13, 20)), MAP_COLOURS.paving);
  drawEdgedArea(alignToStreet(createStadium(trackCentre, 10.4, 20)), MAP_COLOURS.open);
  symbols.drawWall(parseStreetPoints('122,202 150,202'));
}

function drawHouses(): void {
  drawEdgedArea(parseStreetPoints('166,210 210,210 210,249 166,249'), MAP_COLOURS.olive);
  for (const { x, y } of parsePoints(
    '171,214 170,223 171,231 170,239 188,213 189,222 188,230 189,239',
  )) {
    drawBuilding(alignToStreet(createBox(x, y, 6 + (y % 3), 4.5)));
  }
  symbols.drawHedge(parseStreetPoints('166,246 166,210 210,210'));
}

export function drawBuiltFeatures(): void {
  drawHouses();
  drawRoutes();
  drawGarden();
  drawSchool();
}
