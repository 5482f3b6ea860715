import { translatePoint } from '@/core/geometry/point';

import { CONTOUR_INTERVAL_METRES } from './contours';
import { createBox, parsePoints } from './outlines';
import { fillText, drawWithOrigin } from './painter';
import * as symbols from './symbols';

const { MAP_COLOURS, drawArea, drawEdgedArea } = symbols;

const FIRST_ENTRY = { x: 73, y: 259.5 };
const ROW_COUNT = 5;
const ROW_HEIGHT = 4.9;
const COLUMN_WIDTH = 33;
const FONT_SIZE = 1.9;

const SWATCH = createBox(-3, -1.6, 6, 3.2);
const LINE = parsePoints('-3,0 3,0');

function drawSymbolRow(...drawSymbols: (typeof symbols.drawBoulder)[]): void {
  const spacing = 6 / drawSymbols.length;
  drawSymbols.forEach((drawSymbol, index) => drawSymbol({ x: (index + 0.5) * spacing - 3, y: 0 }));
}

function drawSwatches(...colours: string[]): void {
  const width = 6 / colours.length;
  colours.forEach((colour, index) =>
    drawArea(createBox(index * width - 3, -1.6, width, 3.2), colour),
  );
}

/** One image serves both languages. */
const ENTRIES: [english: string, french: string, drawSample: () => void][] = [
  ['Open land', 'Terrain découvert', () => drawSwatches(MAP_COLOURS.open, MAP_COLOURS.roughOpen)],
  ['Scattered trees', 'Arbres dispersés', () => symbols.drawScatteredTrees(SWATCH)],
  ['Forest', 'Forêt', () => drawEdgedArea(SWATCH, MAP_COLOURS.white, 0.05)],
  [
    'Dense vegetation',
    'Végétation dense',
    () => drawSwatches(MAP_COLOURS.lightGreen, MAP_COLOURS.mediumGreen, MAP_COLOURS.green),
  ],
  ['Do not enter', 'Zone interdite', () => drawEdgedArea(SWATCH, MAP_COLOURS.olive)],
  ['Building', 'Bâtiment', () => symbols.drawBuilding(SWATCH)],
  ['Paved area', 'Zone pavée', () => drawEdgedArea(SWATCH, MAP_COLOURS.paving)],
  ['Footpath', 'Sentier', () => symbols.drawFootpath(LINE)],
  ['High fence', 'Clôture infranchissable', () => symbols.drawFence(LINE)],
  ['Hedge', 'Haie', () => symbols.drawHedge(LINE)],
  ['Water', 'Eau', () => symbols.drawWater(SWATCH)],
  ['Marsh', 'Marais', () => symbols.drawMarsh(SWATCH)],
  ['Contour', 'Courbe de niveau', () => symbols.drawLine(LINE, MAP_COLOURS.brown, 0.2)],
  [
    'Knoll, pit, depression',
    'Butte, trou, dépression',
    () => drawSymbolRow(symbols.drawKnoll, symbols.drawPit, symbols.drawDepression),
  ],
  ['Cliff', 'Falaise', () => drawSymbolRow(symbols.drawCliff)],
  [
    'Large tree, small tree',
    'Grand arbre, petit arbre',
    () => drawSymbolRow(symbols.drawLargeTree, symbols.drawSmallTree),
  ],
  [
    'Root stock, boulder',
    'Souche, rocher',
    () => drawSymbolRow(symbols.drawRootStock, symbols.drawBoulder),
  ],
  [
    'Tower, monument',
    'Tour, monument',
    () => drawSymbolRow(symbols.drawTower, symbols.drawMonument),
  ],
  [
    'Fountain, bridge',
    'Fontaine, pont',
    () => drawSymbolRow(symbols.drawFountain, symbols.drawBridge),
  ],
  ['High wall', 'Mur infranchissable', () => symbols.drawWall(LINE)],
];

export function drawLegend(): void {
  ENTRIES.forEach(([english, french, drawSample], index) => {
    const dx = Math.floor(index / ROW_COUNT) * COLUMN_WIDTH;
    drawWithOrigin(translatePoint(FIRST_ENTRY, dx, (index % ROW_COUNT) * ROW_HEIGHT), 0, () => {
      drawSample();
      fillText(english, { x: 4.4, y: -0.25 }, FONT_SIZE, MAP_COLOURS.black);
      fillText(french, { x: 4.4, y: 1.75 }, FONT_SIZE, MAP_COLOURS.grey);
    });
  });
  const interval = `${CONTOUR_INTERVAL_METRES} m`;
  fillText(
    `Imaginary terrain. Contour interval ${interval}.`,
    { x: 70, y: 284.6 },
    FONT_SIZE,
    MAP_COLOURS.black,
  );
  fillText(
    `Terrain imaginaire. Équidistance ${interval}.`,
    { x: 109, y: 284.6 },
    FONT_SIZE,
    MAP_COLOURS.grey,
  );
}
