import { catchDownload, expect } from '@/test/support/browser';

import { TOUR_POINTS } from './tour-map';

async function openCourse(tour) {
  await tour.openTourMap();
  await tour.tapLabel(tour.map.courses[0].name, 'tab');
}

function openCourseMenu(tour) {
  return tour.tapLabel(tour.map.courses[0].name);
}

export async function tourCourseEditor(tour) {
  await openCourse(tour);
  await tour.recordCheckpoint('course');
  await tour.tapCanvas(TOUR_POINTS.leg);
  await tour.recordCheckpoint('selected leg');
  await tour.tapControl('editor.selection.deselect');
  await tour.openCheckpoint('course.list.title');
  await tour.openCheckpoint('course.list.addFromList');
  await tour.closeSheet();
  await tour.tapLabel('32');
  await tour.recordCheckpoint('selected visit');
  await tour.closeSheet();
  await tour.openCheckpoint('course.settings.title');
  await tour.closeSheet();
  await openCourseMenu(tour);
  await tour.recordCheckpoint('course menu');
  await tour.openCheckpoint('course.menu.butterflyOrders');
}

export async function tourCoursePages(tour) {
  await openCourse(tour);
  await openCourseMenu(tour);
  await tour.openCheckpoint('course.menu.layout');
  for (const section of ['title', 'descriptions', 'page']) {
    await tour.openCheckpoint(`layout.sections.${section}`, 'radio');
  }
  await tour.goBack();
  await openCourseMenu(tour);
  await tour.openCheckpoint('course.menu.answerCard');
  await tour.goBack();
  await tour.openCheckpoint('course.toolbar.export');
  await catchDownload(tour.page, () => tour.tapLabel(tour.t('exporting.share', { format: 'PDF' })));
}

export async function tourExercises(tour) {
  await openCourse(tour);
  await openCourseMenu(tour);
  await tour.openCheckpoint('course.menu.exercise');
  for (const kind of ['windows', 'puzzle', 'line']) {
    await tour.openCheckpoint(`exercise.kinds.${kind}.name`, 'radio');
  }
  await tour.openCheckpoint('exercise.route.draw');
}

export async function tourClassSet(tour) {
  const setName = tour.map.courseSets[0].name;
  await tour.openTourMap();
  // The first tap expands the set, and the second opens its menu.
  await tour.tapLabel(setName, 'tab');
  await tour.recordCheckpoint('expanded set');
  await tour.tapLabel(setName, 'tab');
  await tour.recordCheckpoint('set menu');
  await tour.closeSheet();
  await tour.openCheckpoint('course.newCourse');
  await tour.tapControl('course.classSet');
  const firstCourse = tour.page.getByRole('button', { name: /^A1, / });
  await expect(firstCourse).toBeVisible({ timeout: 60_000 });
  await tour.recordCheckpoint('class set');
  await firstCourse.tap();
  await tour.recordCheckpoint('class set course');
  await tour.closeSheet();
  await tour.openCheckpoint('classSet.options');
}
