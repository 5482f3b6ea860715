import { IOF2_XML } from '@/test/fixtures/course-files';
import { seedMap } from '@/test/support/browser';

import { createImageFile } from '../steps/import';

const COURSE_FILE = { name: 'club.xml', mimeType: 'text/xml', buffer: Buffer.from(IOF2_XML) };
const LANDMARKS = [
  { x: 600, y: 600 },
  { x: 200, y: 200 },
];

export async function tourFirstLaunch(tour) {
  await tour.page.goto('/');
  await tour.waitForControl('home.empty.sample');
  await tour.recordStop('empty Home');
  await tour.openStop('common.help');
  await tour.closeSheet();
  await tour.openStop('home.menu.title');
  await tour.openStop('home.menu.about');
  await tour.openStop('about.credits.symbols');
  await tour.closeSheet();
  await tour.goBack();
  await tour.tapControl('home.empty.sample');
  await tour.waitForControl('editor.controlList');
  await tour.recordStop('sample park');
}

export async function tourHome(tour) {
  const { name } = tour.map;
  const openMapOptions = () => tour.tapLabel(tour.t('home.mapOptions', { name }));
  await seedMap(tour.page, tour.map);
  await tour.page.goto('/');
  await tour.page.getByText(name).waitFor();
  await tour.recordStop('Home');
  await openMapOptions();
  await tour.recordStop('map options');
  await tour.openStop('common.rename');
  await tour.tapControl('common.cancel');
  await openMapOptions();
  await tour.openStop('common.delete');
  await tour.tapControl('common.delete');
  await tour.waitForControl('home.empty.sample');
  await tour.tapControl('home.menu.title');
  await tour.openStop('trash.title');
}

export async function tourNewMap(tour) {
  await tour.page.goto('/');
  await tour.pickFile('home.newMap', createImageFile());
  await tour.fillField('imageImport.mapName', tour.map.name);
  await tour.recordStop('image import');
  await tour.openStop('imageImport.crop.trim');
  await tour.tapControl('imageImport.continue');
  for (const point of LANDMARKS) await tour.tapCanvas(point, 'calibration.canvas');
  await tour.fillField('calibration.distance', '300');
  await tour.recordStop('calibration');
  await tour.openStop('calibration.print');
  await tour.closeSheet();
  await tour.openStop('calibration.methods.scale', 'radio');
  await tour.goBack();
  await tour.recordStop('discard confirmation');
}

export async function tourCourseImport(tour) {
  await tour.page.goto('/');
  await tour.pickFile('home.openFile', COURSE_FILE);
  await tour.waitForControl('common.next');
  await tour.recordStop('course file summary');
  await tour.tapControl('common.next');
  await tour.recordStop('course file image');
  await tour.pickFile('imageImport.fromPhotos', createImageFile());
  for (const point of LANDMARKS) await tour.tapCanvas(point, 'edition.match.mapImage');
  await tour.recordStop('course file matching');
  await tour.tapControl('common.next');
  await tour.recordStop('course file review');
}

export async function tourMapUpdates(tour) {
  await tour.openTourMap();
  await tour.tapLabel(tour.map.name);
  await tour.pickFile('course.mapMenu.importCourses', COURSE_FILE);
  await tour.tapControl('common.next');
  for (const point of LANDMARKS) await tour.tapCanvas(point, 'edition.match.mapImage');
  await tour.tapControl('common.next');
  await tour.recordStop('code clashes');
  await tour.tapControl('common.next');
  await tour.recordStop('merge review');
  await tour.tapControl('courseFile.review.addToMap');

  await tour.tapControl('common.masterMap', 'tab');
  await tour.tapLabel(tour.map.name);
  await tour.openStop('course.mapMenu.replaceImage');
  await tour.pickFile('imageImport.fromPhotos', createImageFile());
  for (const point of LANDMARKS) {
    await tour.tapCanvas(point, 'edition.match.sourceImage');
    await tour.tapCanvas(point, 'edition.match.targetImage');
  }
  await tour.recordStop('edition matching');
  await tour.tapControl('common.next');
  await tour.recordStop('edition review');
}
