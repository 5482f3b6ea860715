import { getMapFilePath } from '@/services/library/paths';
import { getMapCard, seedFiles, simulateConditions } from '@/test/support/browser';

export async function tourErrorStates(tour) {
  const { page } = tour;
  const emptyMap = { ...tour.map, controls: [], courses: [], courseSets: [], overlays: [] };
  const mapFile = JSON.stringify(emptyMap);
  await seedFiles(page, [[getMapFilePath(emptyMap.id), mapFile]]);
  await page.goto('/?photosDenied');
  await tour.tapControl('home.newMap');
  await tour.waitForControl('common.openSettings');
  await tour.recordCheckpoint('photo access refused');
  await tour.closeSheet();

  await tour.tapControl('home.menu.title');
  const buffer = Buffer.from(mapFile);
  await tour.pickFile('home.openFile', { name: 'map.json', mimeType: 'application/json', buffer });
  await tour.waitForControl('archive.conflict.keepBoth');
  await tour.recordCheckpoint('map conflict');
  await tour.closeSheet();

  await getMapCard(page, emptyMap.name).tap();
  await tour.waitForControl('editor.missingImage.replace');
  await tour.recordCheckpoint('missing image');
  await tour.tapLabel(emptyMap.name);
  await tour.tapControl('course.mapMenu.lessonPack');
  await tour.recordCheckpoint('empty lesson pack');
  await tour.goBack();

  await simulateConditions(page, 'diskFull');
  await tour.tapLabel(emptyMap.name);
  await tour.tapControl('course.mapMenu.lock');
  await tour.waitForControl('storage.saveFailure.retry');
  await tour.recordCheckpoint('failed save');
}
