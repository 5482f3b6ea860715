export { expect } from '@playwright/test';

export { getCanvas, locateImagePoint, tapImagePoint } from '@/dev/automation/canvas';
export { getMapCard, seedFiles } from '@/dev/automation/library';
export { connectTouchscreen, dragFinger, pinchFingers } from '@/dev/automation/touch';

export {
  catchDownload,
  chooseFile,
  getButton,
  openMap,
  openMapWithoutImage,
  seedMap,
  simulateConditions,
  tapButton,
} from './app';
export { getPlacementPreview, openCourseFile } from './course-import';
export { openBlueCourse, openFirstCourse, placeItems, pollSavedMap } from './editor';
export { exportPdf, openExportScreen, shareFile } from './exports';
export { SYSTEM_PICKER_TAP_COUNT, test } from './fixtures';
export {
  calibrateByPoints,
  calibrateByScale,
  createImageFile,
  getCalibrationCanvas,
  importMap,
  nameMap,
  pickMapImage,
} from './image-import';
export { createMapImage, readImage } from './images';
export { readPdf } from './pdf';
