export { expect } from '@playwright/test';

export { getCanvas, locateImagePoint, tapImagePoint } from '@/dev/automation/canvas';
export { getMapCard, seedFiles } from '@/dev/automation/library';
export { connectTouchscreen, dragFinger, pinchFingers } from '@/dev/automation/touch';

export { catchDownload, chooseFile, openMap, seedMap, simulateConditions } from './app';
export { test } from './fixtures';
export { createMapImage, readImage } from './images';
export { readPdf } from './pdf';
