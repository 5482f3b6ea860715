// Draws assets/sample-park.png. All coordinates are millimetres from the image's top-left corner.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_SHEET } from '@/core/sample/sample-sites';

import { drawBuiltFeatures } from './built-features';
import { drawLegend } from './legend';
import { createBox } from './outlines';
import { encodePng, fillPath, strokePath, drawWithClip } from './painter';
import { drawArea, MAP_COLOURS } from './symbols';
import { drawPointFeatures, drawTerrain } from './terrain';

/** Leaves room for the title, the description panel, the scale bar and the legend. */
const MAPPED_AREA =
  'M1.4 20H148.5L150.2 70L152 117Q152.6 128 156 133T167 142.2L198 154.4V244.2L1.4 258Z';
const NORTH_LINE_SPACING = 30;

function drawNorthLines(): void {
  for (let x = 12; x < SAMPLE_SHEET.widthMm; x += NORTH_LINE_SPACING) {
    strokePath(`M${x} 22V${SAMPLE_SHEET.heightMm}`, MAP_COLOURS.blue, 0.16);
    fillPath(`M${x} 20.4l.9 3h-1.8Z`, MAP_COLOURS.blue);
  }
}

drawArea(createBox(0, 0, SAMPLE_SHEET.widthMm, SAMPLE_SHEET.heightMm), MAP_COLOURS.white);
drawWithClip(MAPPED_AREA, () => {
  drawTerrain();
  drawNorthLines();
  drawBuiltFeatures();
  drawPointFeatures();
});
strokePath(MAPPED_AREA, MAP_COLOURS.black, 0.25);
drawLegend();

writeFileSync(path.join(__dirname, '../../assets/sample-park.png'), encodePng());
