import { SAMPLE_SITES as SITES } from '@/core/sample/sample-sites';

import { drawContours } from './contours';
import {
  createBox,
  createCurve,
  createLoop,
  createPatch,
  createRoughLoop,
  parsePoints,
} from './outlines';
import * as symbols from './symbols';

const { MAP_COLOURS, drawArea, drawLine } = symbols;

const LAKE = createLoop(
  '80,117 90,120 103,123 112,133 112,145 103,152 92,148 82,152 71,147 65,136 71,128 72,121',
);
const STREAMS = [
  createCurve('80,16 78,27 77,36 80,48 76,62 79,73 77,82 75,92 78,101 79,108 80,118'),
  createCurve('110,143 121,149 132,156 141,165 153,170 163,178 178,182 188,189 200,190'),
];

const WOODS = [
  '-5,10 80,8 160,10 158,84 141,87 126,84 113,90 101,89 89,96 85,104 73,105 67,98 54,101 41,108 25,104 8,113 -5,110',
  '139,152 150,143 166,138 204,152 205,194 186,195 170,190 155,184 141,176 135,164',
  '131,118 140,115 150,118 152,131 143,134 137,131 139,124',
  '49,152 56,153 64,160 60,163 51,159 40,160 40,158',
  '124,199 112,199 111,208 115,208 118,202',
  '156,202 163,200 164,214 160,209',
  '99,116 108,119 115,126 111,127 104,120',
  '8,163 17,161 25,166 26,178 16,183 7,182',
];
const SCATTERED_TREES = [
  '42,109 54,102 59,106 58,118 52,121 45,117',
  '100,91 113,91 120,88 118,100 112,99 102,101',
  '114,178 126,181 140,187 138,194 124,195 113,192',
  '9,114 24,106 28,110 27,119 12,121',
];
const SLOW_RUNNING = [
  '8,26 22,24 24,32 16,44 13,60 8,58',
  '68,44 76,40 84,43 83,58 86,72 80,79 70,78 69,64 72,54',
  '42,70 52,67 60,72 60,84 50,88 41,84',
  '100,31 114,31 122,35 116,41 102,42',
  '126,52 135,48 135,66 131,74 125,71 128,61',
  '165,162 173,165 174,177 164,175 160,168',
  '182,160 198,162 199,186 188,184 183,174',
  '68,88 76,86 86,87 85,97 79,103 70,99',
  '9,88 16,88 23,100 10,106',
];
const DIFFICULT_RUNNING = [
  '72,62 79,58 83,66 81,76 73,75',
  '104,33 113,33 115,38 105,39',
  '187,166 197,166 197,180 190,179',
  '9,28 17,27 15,37 9,44',
  '44,23 58,22 68,25 66,30 54,28',
  '98,62 106,63 108,70 99,75 96,70',
  '10,168 17,166 20,174 12,178',
];

function drawVegetation(): void {
  drawArea(createBox(0, 0, 200, 270), MAP_COLOURS.open);
  SCATTERED_TREES.map(createRoughLoop).forEach(symbols.drawScatteredTrees);
  drawArea(
    createRoughLoop('124,141 136,141 146,148 140,162 134,162 124,154'),
    MAP_COLOURS.roughOpen,
  );
  for (const outline of WOODS) drawArea(createRoughLoop(outline), MAP_COLOURS.white);
  for (const outline of SLOW_RUNNING) drawArea(createRoughLoop(outline), MAP_COLOURS.lightGreen);
  for (const outline of DIFFICULT_RUNNING)
    drawArea(createRoughLoop(outline), MAP_COLOURS.mediumGreen);

  drawArea(createRoughLoop('102,48 111,45 121,48 122,56 112,59 104,56'), MAP_COLOURS.roughOpen);
  drawArea(createPatch(SITES[40].x, SITES[40].y + 1, 7, 6), MAP_COLOURS.roughOpen);
  drawArea(createPatch(SITES[42].x, SITES[42].y, 2.2, 1.8), MAP_COLOURS.open);
  drawArea(createPatch(SITES[37].x + 2, SITES[37].y, 2, 1.5), MAP_COLOURS.green);
  for (const { x, y } of parsePoints(
    '69,114 91,115 62,147 112,155 45,176 72,177 27,47 146,98 110,112 160,196',
  )) {
    drawArea(createPatch(x, y, 1.9, 1.2), MAP_COLOURS.green);
  }
}

export function drawTerrain(): void {
  drawVegetation();
  symbols.drawMarsh(createPatch(SITES[47].x, SITES[47].y + 7, 9, 7));
  symbols.drawMarsh(createPatch(76, 94, 3.5, 6));
  drawContours([LAKE, ...STREAMS]);
  for (const stream of STREAMS) drawLine(stream, MAP_COLOURS.blue, 0.45);
  symbols.drawWater(LAKE);
  symbols.drawEdgedArea(createPatch(93, 134, 5, 3), MAP_COLOURS.lightGreen, 0.28);
  symbols.drawWater(createPatch(SITES[36].x + 3, SITES[36].y, 3, 2));
}

export function drawPointFeatures(): void {
  const largeTrees = `50,165 70,167 76,157 94,155 110,177 117,109 134,104 90,103 53,131 53,148 127,132
    35,113 133,90 12,130 12,150 40,165 146,191 175,202 186,201.5 93,134 118,186`;
  const smallTrees = `29,161 35,161 29,166 35,166 29,171 35,171 29,176 35,176 29,181 35,181 124,110 129,108
    134,107.3 143,107.6 126,115 131,113.3 62,130 64,125 116,131 117,139 82,175 82,179 88.5,175 88.5,179`;
  const positionsBySymbol = new Map([
    [symbols.drawLargeTree, [SITES[31], ...parsePoints(largeTrees)]],
    [symbols.drawSmallTree, parsePoints(smallTrees)],
    [
      symbols.drawBoulder,
      [SITES[39], ...parsePoints('24,64 25.5,62.5 47,47 58,51 33,40 101,57 131,57 170,153')],
    ],
    [symbols.drawKnoll, [SITES[38], ...parsePoints('44,96 108,83 129,30 56,37 183,158 13,70')]],
    [symbols.drawPit, [SITES[44], ...parsePoints('88,38 33,98 146,124 144,44')]],
    [symbols.drawDepression, [SITES[46], ...parsePoints('55,96 12,80 103,44 161,158 144,68')]],
    [symbols.drawRootStock, [SITES[45], ...parsePoints('30,68 88,64 149,178')]],
    [symbols.drawTower, [SITES[40]]],
    [symbols.drawMonument, [SITES[35]]],
    [symbols.drawFountain, [SITES[32]]],
  ]);
  for (const [drawSymbol, positions] of positionsBySymbol) {
    for (const position of positions) drawSymbol(position);
  }

  symbols.drawCliff(SITES[41], -125);
  symbols.drawCliff({ x: 23, y: 54 }, 95);
  symbols.drawCliff({ x: 59, y: 67 }, -70);
  symbols.drawBridge(SITES[34], -8);
  symbols.drawBridge({ x: 121, y: 149 }, -65);
  symbols.drawBridge({ x: 178, y: 182 }, -75);
  symbols.drawBridge({ x: 77, y: 36 });
}
