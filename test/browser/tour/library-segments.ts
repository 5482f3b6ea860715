import { IOF2_XML } from '@/test/fixtures/course-files';
import { createImageFile, seedMap } from '@/test/support/browser';

const COURSE_FILE = { name: 'club.xml', mimeType: 'text/xml', buffer: Buffer.from(IOF2_XML) };
const LANDMARKS = [
  { x: 600, y: 600 },
  { x: 200, y: 200 },
];

export async function tourFirstLaunch(tour) {
  await tour.page.goto('/');
  await tour.waitForControl('home.empty.sample');
  await tour.recordCheckpoint('empty Home');
  await tour.openCheckpoint('common.help');
  await tour.closeSheet();
  await tour.openCheckpoint('home.menu.title');
  await tour.openCheckpoint('home.menu.about');
  await tour.openCheckpoint('about.credits.symbols');
  await tour.closeSheet();
  await tour.goBack();
  await tour.tapControl('home.empty.sample');
  await tour.waitForControl('editor.controlList');
  await tour.recordCheckpoint('sample park');
}

export async function tourHome(tour) {
  const { name } = tour.map;
  const openMapOptions = () => tour.tapLabel(tour.t('home.mapOptions', { name }));
  await seedMap(tour.page, tour.map);
  await tour.page.goto('/');
  await tour.page.getByText(name).waitFor();
  await tour.recordCheckpoint('Home');
  await openMapOptions();
  await tour.recordCheckpoint('map options');
  await tour.openCheckpoint('common.rename');
  await tour.tapControl('common.cancel');
  await openMapOptions();
  await tour.openCheckpoint('common.delete');
  await tour.tapControl('common.delete');
  await tour.waitForControl('home.empty.sample');
  await tour.tapControl('home.menu.title');
  await tour.openCheckpoint('trash.title');
}

export async function tourNewMap(tour) {
  await tour.page.goto('/');
  await tour.pickFile('home.newMap', createImageFile());
  await tour.fillField('imageImport.mapName', tour.map.name);
  await tour.recordCheckpoint('image import');
  await tour.openCheckpoint('imageImport.crop.trim');
  await tour.tapControl('imageImport.continue');
  for (const point of LANDMARKS) await tour.tapCanvas(point, 'calibration.canvas');
  await tour.fillField('calibration.distance', '300');
  await tour.recordCheckpoint('calibration');
  await tour.openCheckpoint('calibration.print');
  await tour.closeSheet();
  await tour.openCheckpoint('calibration.methods.scale', 'radio');
  await tour.goBack();
  await tour.recordCheckpoint('discard confirmation');
}

export async function tourCourseImport(tour) {
  await tour.page.goto('/');
  await tour.pickFile('home.openFile', COURSE_FILE);
  await tour.waitForControl('common.next');
  await tour.recordCheckpoint('course file summary');
  await tour.tapControl('common.next');
  await tour.recordCheckpoint('course file image');
  await tour.pickFile('imageImport.fromPhotos', createImageFile());
  for (const point of LANDMARKS) await tour.tapCanvas(point, 'edition.match.mapImage');
  await tour.recordCheckpoint('course file matching');
  await tour.tapControl('common.next');
  await tour.recordCheckpoint('course file review');
}

export async function tourMapUpdates(tour) {
  await tour.openTourMap();
  await tour.tapLabel(tour.map.name);
  await tour.pickFile('course.mapMenu.importCourses', COURSE_FILE);
  await tour.tapControl('common.next');
  for (const point of LANDMARKS) await tour.tapCanvas(point, 'edition.match.mapImage');
  await tour.tapControl('common.next');
  await tour.recordCheckpoint('code clashes');
  await tour.tapControl('common.next');
  await tour.recordCheckpoint('merge review');
  await tour.tapControl('courseFile.review.addToMap');

  await tour.tapControl('common.masterMap', 'tab');
  await tour.tapLabel(tour.map.name);
  await tour.openCheckpoint('course.mapMenu.replaceImage');
  await tour.pickFile('imageImport.fromPhotos', createImageFile());
  for (const point of LANDMARKS) {
    await tour.tapCanvas(point, 'edition.match.sourceImage');
    await tour.tapCanvas(point, 'edition.match.targetImage');
  }
  await tour.recordCheckpoint('edition matching');
  await tour.tapControl('common.next');
  await tour.recordCheckpoint('edition review');
}
